import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

export const APP_FOLDER = fileURLToPath(
  new URL("../../../../apps/mobile", import.meta.url),
);
export const SITE_FOLDER = fileURLToPath(
  new URL("../../dist/site", import.meta.url),
);

/** An Expo project's production web build. */
export function exportWeb(
  project: string,
  output: string,
  settings: object = {},
): void {
  execFileSync(
    "expo",
    ["export", "--platform", "web", "--output-dir", output],
    {
      cwd: project,
      stdio: ["ignore", "ignore", "inherit"],
      shell: process.platform === "win32",
      env: { ...process.env, ...settings },
    },
  );
}

/** The app, set to find recordings and the relay on its own origin. */
export function buildSite(): void {
  exportWeb(APP_FOLDER, SITE_FOLDER, {
    EXPO_PUBLIC_RECORDINGS_URL: "/recordings",
    EXPO_PUBLIC_RELAY_URL: "/relay",
  });
}
