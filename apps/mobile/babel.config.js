const path = require("node:path");

module.exports = (api) => ({
  // Metro finds the preset by itself; Jest's iOS and Android presets do not.
  presets: ["babel-preset-expo"],
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
  // Metro's inline requires skip default imports, which is how components come.
  // Without this, a phone's tabs would run every screen's libraries at launch.
  overrides: api.env("production")
    ? [
        {
          test: (file) =>
            file?.startsWith(path.join(__dirname, "src")) ?? false,
          plugins: [
            ["@babel/plugin-transform-modules-commonjs", { lazy: () => true }],
          ],
        },
      ]
    : [],
});
