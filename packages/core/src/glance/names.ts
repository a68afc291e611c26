/** The name under which both platforms' native projects declare the widget. */
export const WIDGET_NAME = "StoreWidget";

/** Where a tap on a widget or the live activity leads. */
export const STORE_LINK = "companiontracker:///";

/** The task that react-native-android-widget starts when a widget needs drawing. */
export const ANDROID_WIDGET_TASK = "RNWidgetBackgroundTask";
