// This folder's name decides whether the complication is embedded in the watch
// app or, wrongly, in the phone app.
module.exports = (config) => ({
  type: "watch-widget",
  name: "WatchComplication",
  displayName: config.name,
  bundleIdentifier: ".watch.complication",
  deploymentTarget: "10.0",
  entitlements: {
    "com.apple.security.application-groups": [
      `group.${config.ios.bundleIdentifier}`,
    ],
  },
});
