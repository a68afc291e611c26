// The entry point of every `npm run` command: it needs only Node and npm.
import { spawnSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));
const [command, ...args] = process.argv.slice(2);
const read = (file) => readFileSync(path.join(root, file), "utf8");
const shell = process.platform === "win32";

Object.assign(process.env, {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  NEXT_TELEMETRY_DISABLED: "1",
  TURBO_TELEMETRY_DISABLED: "1",
  TURBO_NO_UPDATE_NOTIFIER: "1",
  DO_NOT_TRACK: "1",
  INIT_CWD: process.env.INIT_CWD ?? process.cwd(),
  PATH: [path.join(root, "node_modules/.bin"), process.env.PATH].join(
    path.delimiter,
  ),
});
if (process.env.RECORDINGS) {
  const folder = path.resolve(process.env.INIT_CWD, process.env.RECORDINGS);
  if (!existsSync(folder)) {
    console.error(`RECORDINGS names a folder that does not exist: ${folder}`);
    process.exit(1);
  }
  process.env.RECORDINGS = folder;
}

function run(program, programArgs, options = {}) {
  const { status } = spawnSync(program, programArgs, {
    cwd: root,
    stdio: "inherit",
    shell,
    ...options,
  });
  if (status !== 0) process.exit(status ?? 1);
}

function install() {
  const installed = "node_modules/.pnpm/lock.yaml";
  const isCurrent =
    existsSync(path.join(root, installed)) &&
    read(installed) === read("pnpm-lock.yaml");
  if (isCurrent) return;
  const { packageManager } = JSON.parse(read("package.json"));
  // To stderr, so that the output of `inspect` stays plain JSON.
  run("npx", ["--yes", packageManager, "install", "--frozen-lockfile"], {
    stdio: ["inherit", 2, 2],
  });
}

const node = (file) =>
  run(process.execPath, ["--import", "tsx", file, ...args], { shell: false });

const commands = {
  start: () => node("scripts/start.mjs"),
  inspect: () => node("tools/inspect/src/main.ts"),
  bench: () => node("tools/bench/src/main.ts"),
  test: () =>
    run("turbo", ["run", "test", "--concurrency=1", "--continue", ...args], {
      // Tests spell out numbers and dates in English, whatever the machine's language.
      env: { ...process.env, LC_ALL: "C.UTF-8" },
    }),
  build: () => run("turbo", ["run", "build", "--concurrency=1", ...args]),
  check() {
    run("prettier", ["--check", "."]);
    run("eslint", ["--max-warnings=0", "."]);
    run("turbo", ["run", "check-types", "--concurrency=2"]);
  },
};

install();
commands[command]();
