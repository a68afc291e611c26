import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { cpSync, mkdtempSync } from "node:fs";
import { createServer, type AddressInfo } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";

export const WEB_FOLDER = fileURLToPath(new URL("../..", import.meta.url));
export const TEST_SECRET = "a-secret-for-tests-and-benchmarks-only";

export interface RunningRelay {
  url: string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Builds the relay and copies it out of the project, as a deployment does. */
export function buildRelay(): string {
  execFileSync(process.execPath, ["scripts/build.mjs"], { cwd: WEB_FOLDER });
  const folder = mkdtempSync(path.join(tmpdir(), "relay-"));
  cpSync(path.join(WEB_FOLDER, "dist"), path.join(folder, "dist"), {
    recursive: true,
    verbatimSymlinks: true,
  });
  return folder;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address() as AddressInfo;
  await once(server.close(), "close");
  return port;
}

/** Resolves once it is healthy, and rejects with its output if it exits first. */
export async function runRelay(
  folder: string,
  settings: Record<string, string> = {},
): Promise<RunningRelay> {
  const port = await freePort();
  const child = spawn(process.execPath, ["dist/start.mjs"], {
    cwd: folder,
    stdio: ["ignore", "ignore", "pipe"],
    env: {
      NODE_ENV: "production",
      RELAY_HOST: "127.0.0.1",
      RELAY_PORT: String(port),
      RELAY_SECRET: TEST_SECRET,
      ...settings,
    },
  });
  let output = "";
  child.stderr.on("data", (text) => (output += text));
  const closed = once(child, "close");

  const url = `http://127.0.0.1:${port}`;
  while (child.exitCode === null && child.signalCode === null) {
    if ((await fetch(`${url}/health`).catch(() => null))?.ok)
      return {
        url,
        stop: async (signal) => void (child.kill(signal), await closed),
      };
    await sleep(100);
  }
  await closed;
  throw new Error(`The relay exited with ${child.exitCode}: ${output}`);
}
