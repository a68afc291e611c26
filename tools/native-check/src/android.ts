import { existsSync } from "node:fs";
import { join } from "node:path";

import { AndroidConfig } from "@expo/config-plugins";

import { APP, run } from "./prebuild";

const MANIFEST = "src/main/AndroidManifest.xml";

function autolinking<T>(command: string): T {
  const args = [command, "--platform", "android", "--json"];
  return JSON.parse(run("expo/bin/autolinking", args, APP));
}

/** The Gradle project of each package that an Android build links, by package. */
export function linkedLibraries(): { name: string; folder: string }[] {
  const { modules } = autolinking<{
    modules: { packageName: string; projects: { sourceDir: string }[] }[];
  }>("resolve");
  const { dependencies } = autolinking<{
    dependencies: Record<
      string,
      { platforms: { android: { sourceDir: string } } }
    >;
  }>("react-native-config");
  return [
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({
        name: packageName,
        folder: sourceDir,
      })),
    ),
    ...Object.entries(dependencies).map(([name, { platforms }]) => ({
      name,
      folder: platforms.android.sourceDir,
    })),
  ];
}

export function readManifest(
  folder: string,
): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(
    join(folder, MANIFEST),
  );
}

/** What these projects' manifests ask for together, less what any of them blocks. */
export async function mergedPermissions(folders: string[]): Promise<string[]> {
  const manifests = await Promise.all(
    folders
      .filter((folder) => existsSync(join(folder, MANIFEST)))
      .map(readManifest),
  );
  const entries = manifests.flatMap(
    ({ manifest }) => manifest["uses-permission"] ?? [],
  );
  const asked = new Set(entries.map(({ $ }) => $["android:name"]));
  for (const { $ } of entries)
    if ($["tools:node"] === "remove") asked.delete($["android:name"]);
  return [...asked].sort();
}
