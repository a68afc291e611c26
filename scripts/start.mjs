// `npm start`: the relay, the recordings to replay if any, and the app.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:http";
import { fileURLToPath } from "node:url";

import {
  recordingsFromEnv,
  serveRecordings,
} from "@companion/stand-in/replay/folder";

async function listen(listener, port) {
  const server = createServer(listener).listen(port, "127.0.0.1");
  await once(server, "listening");
  return server;
}

/** The usual port, or any free one when that is taken. */
async function freePort(usual) {
  const server = await listen(undefined, usual).catch(() =>
    listen(undefined, 0),
  );
  const { port } = server.address();
  await new Promise((closed) => server.close(closed));
  return String(port);
}

const env = { ...process.env, EXPO_UNSTABLE_HEADLESS: "1" };
env.RELAY_PORT ??= await freePort(3000);
// Its development secret is public, so it stays off the network unless a phone is pointed at it.
if (!env.EXPO_PUBLIC_RELAY_URL) env.RELAY_HOST ??= "127.0.0.1";
env.EXPO_PUBLIC_RELAY_URL ??= `http://localhost:${env.RELAY_PORT}`;

const recordings = recordingsFromEnv();
if (recordings) {
  const server = await listen(
    serveRecordings(recordings),
    Number(await freePort(8082)),
  );
  env.EXPO_PUBLIC_RECORDINGS_URL = `http://localhost:${server.address().port}`;
}

function start(folder, program, args, stdin) {
  const child = spawn(program, args, {
    cwd: fileURLToPath(new URL(`../apps/${folder}`, import.meta.url)),
    env,
    stdio: [stdin, "inherit", "inherit"],
    shell: process.platform === "win32" && program !== process.execPath,
  });
  process.on("exit", () => child.kill());
  return child;
}

const appPort = await freePort(8081);
start("web", process.execPath, ["scripts/dev.mjs"], "ignore").on(
  "exit",
  (code) => {
    if (code)
      console.error(
        "The relay stopped. The app runs on without Friends and Feedback.",
      );
  },
);
start(
  "mobile",
  "expo",
  ["start", "--port", appPort, ...process.argv.slice(2)],
  "inherit",
).on("exit", (code) => process.exit(code ?? 0));
for (const signal of ["SIGINT", "SIGTERM"])
  process.on(signal, () => process.exit(0));

console.log(`
  Open the app at http://localhost:${appPort} and choose "Try the demo".
  The relay is at ${env.EXPO_PUBLIC_RELAY_URL}.
`);
