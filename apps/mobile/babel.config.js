module.exports = {
  // Metro finds the preset by itself; Jest's iOS and Android presets do not.
  presets: ["babel-preset-expo"],
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};
