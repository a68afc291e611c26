const WELL_AFTER_LAUNCH = 5000;

// A widget is blank until the app has handed it a layout, so even a launch with
// no account publishes once.
setTimeout(
  () => void require("./publish-glance").publishGlance(),
  WELL_AFTER_LAUNCH,
);

export {};
