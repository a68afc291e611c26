import { join } from "node:path";

import { transformFileSync } from "@babel/core";
import { runLayout, wordsOf } from "@test/widget-process";

/** Jest compiles without Fast Refresh, so this compiles a layout as Metro does. */
function loadLayout(name, build) {
  const { code } = transformFileSync(join(__dirname, `${name}.tsx`), {
    envName: build,
    caller: {
      name: "metro",
      platform: "ios",
      engine: "hermes",
      isDev: build === "development",
      isHMREnabled: true,
    },
  });
  const exports = {};
  const ignore = () => ({});
  new Function("exports", "require", "$RefreshReg$", code)(
    exports,
    ignore,
    ignore,
  );
  return exports.default;
}

describe.each(["development", "production"])("in a %s build", (build) => {
  test("the widget's layout loads and draws", () => {
    const environment = { widgetFamily: "systemSmall", date: new Date() };
    const tree = runLayout(loadLayout("StoreWidget", build), {}, environment);
    expect(wordsOf(tree)).toContain("Open the app");
  });

  test("the live activity's layout loads and draws", () => {
    const { banner } = runLayout(loadLayout("StoreActivity", build), {}, {});
    expect(wordsOf(banner)).toContain("Open the app");
  });
});
