import { execFileSync } from "node:child_process";
import { cpSync, mkdirSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const ROOT = join(__dirname, "../../..");
export const APP = join(ROOT, "apps/mobile");
export const MODULES = join(ROOT, "node_modules");

const INPUTS = [
  "app.config.ts",
  "package.json",
  "assets",
  "plugins",
  "targets",
];

/** Runs a package's command line in a folder, offline, and returns its output. */
export function run(
  script: string,
  args: string[],
  cwd: string,
  settings: Record<string, string> = {},
): string {
  return execFileSync(process.execPath, [join(MODULES, script), ...args], {
    cwd,
    encoding: "utf8",
    stdio: "pipe",
    env: {
      ...process.env,
      CI: "1",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
      ...settings,
    },
  });
}

/**
 * Generates the native projects in a copy of the app, so that a developer's own
 * are left alone. Returns the copy's folder, which is deleted on exit.
 */
export function prebuild(settings: Record<string, string>): string {
  const scratch = mkdtempSync(join(tmpdir(), "native-check-"));
  process.on("exit", () => rmSync(scratch, { recursive: true, force: true }));
  const copy = join(scratch, "app");
  mkdirSync(copy);
  for (const name of INPUTS)
    cpSync(join(APP, name), join(copy, name), { recursive: true });
  symlinkSync(MODULES, join(scratch, "node_modules"), "junction");
  symlinkSync(
    join(APP, "node_modules"),
    join(copy, "node_modules"),
    "junction",
  );
  run("expo/bin/cli", ["prebuild", "--no-install"], copy, settings);
  return copy;
}
