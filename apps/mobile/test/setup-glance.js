// The native halves of the widget and watch libraries, so that their JavaScript
// runs. They are absent, as in Expo Go, until a test calls `linkGlanceModules`.
const { AppState, NativeModules } = require("react-native");

const outside = {};

/** UserDefaults raises an exception for what a property list cannot hold. */
function asPropertyList(value) {
  const text = JSON.stringify(value, (key, part) => {
    if (part == null) throw new Error(`"${key}" is not a property list value.`);
    return part;
  });
  return JSON.parse(text);
}

class Widget {
  constructor(name, layout) {
    outside.widget = { ...outside.widget, name, layout };
  }
  updateTimeline(entries) {
    outside.widget.timeline = asPropertyList(entries);
  }
}

class LiveActivityFactory {
  constructor(_name, layout) {
    outside.activityLayout = layout;
  }
  start(props, url, staleDate) {
    if (AppState.currentState !== "active" || !outside.allowsActivities)
      throw new Error("The live activity could not be started.");
    const activity = {
      props,
      url,
      staleDate,
      update: async (props, staleDate) =>
        void Object.assign(activity, { props, staleDate }),
      async end() {
        outside.activities = outside.activities.filter((a) => a !== activity);
      },
    };
    outside.activities.push(activity);
    return activity;
  }
  getInstances() {
    return outside.activities;
  }
}

const isWatchReady = () => Date.now() >= outside.watchActivatesAt;

const WatchConnectivity = {
  getIsPaired: async () => isWatchReady(),
  updateApplicationContext(context) {
    if (isWatchReady()) outside.watchContext = asPropertyList(context);
  },
  addListener() {},
  removeListeners() {},
};

const AndroidWidget = {
  getWidgetInfo: async (widgetName) => [
    { widgetName, widgetId: 1, width: 320, height: outside.androidHeight },
  ],
  drawWidgetById({ light }, name) {
    outside.androidWidget = { name, tree: light };
  },
};

const WidgetAlarm = {
  redrawAt: (name, time) => void (outside.androidAlarm = { name, time }),
};

/** Returns what is shown outside the app, kept current. */
function linkGlanceModules() {
  globalThis.expo.modules.ExpoWidgets = { Widget, LiveActivityFactory };
  globalThis.expo.modules.WidgetAlarm = WidgetAlarm;
  Object.assign(NativeModules, { WatchConnectivity, AndroidWidget });
  return Object.assign(outside, {
    widget: null,
    activities: [],
    allowsActivities: true,
    watchContext: null,
    watchActivatesAt: 0,
    androidWidget: null,
    androidAlarm: null,
    androidHeight: 180,
  });
}

afterEach(() => {
  delete globalThis.expo.modules.ExpoWidgets;
  delete globalThis.expo.modules.WidgetAlarm;
  delete NativeModules.WatchConnectivity;
  delete NativeModules.AndroidWidget;
});

module.exports = { linkGlanceModules };
