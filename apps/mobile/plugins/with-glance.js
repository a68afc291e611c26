const { withPlugins } = require("expo/config-plugins");

require("tsx/cjs");
const { WIDGET_NAME } = require("@companion/core/glance/names");

const LABEL = "Daily store";
const DESCRIPTION = "Today's skins and the time left until the next store.";

/** The iOS widgets and live activity, the watch app and the Android widget. */
module.exports = (config) => {
  const appId = config.ios.bundleIdentifier;
  return withPlugins(config, [
    [
      "expo-widgets",
      {
        bundleIdentifier: `${appId}.widgets`,
        groupIdentifier: `group.${appId}`,
        widgets: [
          {
            name: WIDGET_NAME,
            displayName: LABEL,
            description: DESCRIPTION,
            ios: {
              supportedFamilies: [
                "accessoryInline",
                "accessoryCircular",
                "accessoryRectangular",
                "systemSmall",
                "systemMedium",
                "systemLarge",
              ],
            },
          },
        ],
      },
    ],
    // Adds each folder of targets/ that has an expo-target.config.js.
    "@bacons/apple-targets",
    [
      "react-native-android-widget",
      {
        widgets: [
          {
            name: WIDGET_NAME,
            label: LABEL,
            description: DESCRIPTION,
            minWidth: "250dp",
            minHeight: "110dp",
            targetCellWidth: 4,
            targetCellHeight: 2,
            resizeMode: "horizontal|vertical",
            // The shortest period that Android allows.
            updatePeriodMillis: 30 * 60 * 1000,
          },
        ],
      },
    ],
  ]);
};
