module.exports = {
  dependencies: {
    // Its Android module is a template that does not implement its own spec,
    // and would fail to compile.
    "react-native-watch-connectivity": { platforms: { android: null } },
  },
};
