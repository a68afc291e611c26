import { readFileSync } from "node:fs";
import { join } from "node:path";

import {
  PBXCopyFilesBuildPhase,
  PBXNativeTarget,
  XcodeProject,
} from "@bacons/xcode";
import { IOSConfig } from "@expo/config-plugins";
import plist from "@expo/plist";

export interface Target {
  bundleId: unknown;
  team: unknown;
  /** The products that are copied into this one. */
  embeds: unknown[];
  /** The folders of targets/ that it compiles. */
  folders: unknown[];
  info: Record<string, unknown>;
  entitlements: Record<string, unknown>;
}

/** The targets of an app's generated Xcode project, by name. */
export function readTargets(app: string): Record<string, Target> {
  const project = XcodeProject.open(IOSConfig.Paths.getPBXProjectPath(app));
  const readPlist = (path: unknown): Record<string, unknown> => ({
    ...plist.parse(readFileSync(join(app, "ios", String(path)), "utf8")),
  });
  const targets = project.rootObject.props.targets.filter(PBXNativeTarget.is);
  return Object.fromEntries(
    targets.map((target) => {
      const settings = target.getDefaultConfiguration().props.buildSettings;
      const { name, buildPhases, fileSystemSynchronizedGroups } = target.props;
      return [
        name,
        {
          bundleId: settings.PRODUCT_BUNDLE_IDENTIFIER,
          team: settings.DEVELOPMENT_TEAM,
          embeds: buildPhases
            .filter(PBXCopyFilesBuildPhase.is)
            .flatMap((phase) => phase.props.files)
            .map((file) => file.props.fileRef?.props.path),
          folders: (fileSystemSynchronizedGroups ?? []).map(
            (group) => group.props.path,
          ),
          info: readPlist(settings.INFOPLIST_FILE),
          entitlements: readPlist(settings.CODE_SIGN_ENTITLEMENTS),
        },
      ];
    }),
  );
}
