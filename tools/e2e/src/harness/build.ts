import { execFileSync } from "node:child_process";
import { fileURLToPath } from "node:url";

const APP = fileURLToPath(new URL("../../../../apps/mobile", import.meta.url));

export const SITE_FOLDER = fileURLToPath(
  new URL("../../dist/site", import.meta.url),
);

/** The production web build, set to find recordings and the relay on its own origin. */
export function buildSite(): void {
  execFileSync(
    "expo",
    ["export", "--platform", "web", "--output-dir", SITE_FOLDER],
    {
      cwd: APP,
      stdio: ["ignore", "ignore", "inherit"],
      shell: process.platform === "win32",
      env: {
        ...process.env,
        EXPO_PUBLIC_RECORDINGS_URL: "/recordings",
        EXPO_PUBLIC_RELAY_URL: "/relay",
      },
    },
  );
}
