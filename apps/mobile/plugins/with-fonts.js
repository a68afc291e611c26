const { withPlugins } = require("expo/config-plugins");

require("tsx/cjs");
const { fonts } = require("@companion/ui/fonts");

const PLEX = "@expo-google-fonts/ibm-plex-sans";

/** Android takes these names. iOS takes each file's PostScript name. */
const FILES = {
  [fonts.regular]: `${PLEX}/400Regular/IBMPlexSans_400Regular.ttf`,
  [fonts.medium]: `${PLEX}/500Medium/IBMPlexSans_500Medium.ttf`,
  [fonts.icons]:
    "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf",
};

// Each weight is a family of its own, and text always asks for the normal weight.
const families = Object.entries(FILES).map(([fontFamily, path]) => ({
  fontFamily,
  fontDefinitions: [{ path, weight: 400 }],
}));

/** Builds the fonts in, so that the first screen does not wait for them. */
module.exports = (config) =>
  withPlugins(config, [
    [
      "expo-font",
      { ios: { fonts: Object.values(FILES) }, android: { fonts: families } },
    ],
  ]);
