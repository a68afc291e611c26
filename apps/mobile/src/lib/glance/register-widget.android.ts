import { AppRegistry } from "react-native";

import { ANDROID_WIDGET_TASK } from "@companion/core/glance/names";

// The library's own `registerWidgetTaskHandler` would load all of it at each launch.
AppRegistry.registerHeadlessTask(
  ANDROID_WIDGET_TASK,
  () => require("./android-widget").redrawWidget,
);
