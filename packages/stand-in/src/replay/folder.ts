import { readdirSync } from "node:fs";
import { readFile } from "node:fs/promises";
import type { RequestListener } from "node:http";
import path from "node:path";

import type { Recordings } from "./recordings";

function openRecordings(folder: string): Recordings {
  return {
    files: readdirSync(folder, { recursive: true, encoding: "utf8" })
      .filter((file) => file.endsWith(".json"))
      .map((file) => file.replaceAll(path.sep, "/"))
      .sort(),
    read: (file) => readFile(path.join(folder, file), "utf8"),
  };
}

/** The folder that `RECORDINGS` names, if it is set. */
export function recordingsFromEnv(): Recordings | undefined {
  return process.env.RECORDINGS
    ? openRecordings(process.env.RECORDINGS)
    : undefined;
}

/** Serves the folder's JSON files, and nothing else, to pages on this machine. */
export function serveRecordings(recordings: Recordings): RequestListener {
  return async (request, response) => {
    const { origin = "" } = request.headers;
    if (/^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/.test(origin))
      response.setHeader("Access-Control-Allow-Origin", origin);
    const file = request.url?.slice(1) ?? "";
    if (file === "index.json") response.end(JSON.stringify(recordings.files));
    else if (recordings.files.includes(file))
      response.end(await recordings.read(file));
    else response.writeHead(404).end();
  };
}
