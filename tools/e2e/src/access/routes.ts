import { readdirSync } from "node:fs";
import path from "node:path";

import { APP_FOLDER } from "../harness/build";

/** Each of the app's routes, as "/skin/[id]", that none of `paths` matches. */
export function routesMissing(paths: string[]): string[] {
  return readdirSync(path.join(APP_FOLDER, "src/app"), { recursive: true })
    .map((file) => `/${String(file).replaceAll(path.sep, "/")}`)
    .filter((file) => /\/[^/_+][^/]*\.tsx$/.test(file))
    .map((file) => file.replace(/\/\([^)]*\)|(\/index)?\.tsx$/g, "") || "/")
    .filter((route) => {
      const pattern = new RegExp(`^${route.replace(/\[\w+\]/g, "[^/]+")}$`);
      return !paths.some((each) => pattern.test(each));
    })
    .sort();
}
