const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    let delegate = ReactNativeDelegate()\n";
const NO_CACHE =
  "    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0)\n";

/** iOS otherwise saves each reply to disk with its request, tokens included. */
module.exports = (config) =>
  withAppDelegate(config, (delegate) => {
    const source = delegate.modResults.contents.replace(NO_CACHE, "");
    if (!source.includes(ANCHOR))
      throw new Error("AppDelegate.swift no longer has the line to follow.");
    delegate.modResults.contents = source.replace(ANCHOR, NO_CACHE + ANCHOR);
    return delegate;
  });
