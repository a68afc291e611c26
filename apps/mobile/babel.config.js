// Metro finds the preset by itself; Jest's iOS and Android presets do not.
module.exports = (api) => {
  api.cache(true);
  return { presets: ["babel-preset-expo"] };
};
