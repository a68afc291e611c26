const NOT_ON_A_PHONE = "Node and browsers have this, but a phone may not.";

const missing = (object, properties) =>
  properties.map((property) => ({
    ...(object && { object }),
    property,
    message: NOT_ON_A_PHONE,
  }));

const classOn = (names) =>
  `JSXOpeningElement[name.name=/^(${names.join("|")})$/] > JSXAttribute[name.name="className"]`;

const UNSTYLED = [
  "Carousel",
  "FlashList",
  "GestureHandlerRootView",
  "Image",
  "LinearGradient",
  "Modal",
  "RefreshControl",
  "SafeAreaView",
  "Svg",
  "Swipeable",
  "VideoView",
  "WebView",
];

const ALIGNMENT = "/text-(left|center|right)/";
const SHRINK_AND_GROW = "/(?=.*\\bshrink( |$))(?=.*\\bgrow( |$))/";

const withText = (pattern) =>
  `:matches(Literal[value=${pattern}], TemplateElement[value.raw=${pattern}])`;

/** What passes in Jest and Chromium, and fails under Hermes or NativeWind's native half. */
export const phone = {
  files: ["apps/mobile/src/**", "packages/{core,riot,sync,stand-in,ui}/**"],
  ignores: ["**/*.test.*", "**/*.web.*"],
  rules: {
    "no-restricted-globals": [
      "error",
      ...["Buffer", "crypto", "document", "Iterator", "localStorage"].map(
        (name) => ({ name, message: NOT_ON_A_PHONE }),
      ),
    ],
    "no-restricted-properties": [
      "error",
      ...missing("Intl", [
        "DisplayNames",
        "DurationFormat",
        "ListFormat",
        "Locale",
        "PluralRules",
        "RelativeTimeFormat",
        "Segmenter",
      ]),
      ...missing("Array", ["fromAsync"]),
      ...missing("Map", ["groupBy"]),
      ...missing("Object", ["groupBy"]),
      ...missing("Response", ["json"]),
      ...missing(null, [
        "formatRange",
        "formatToParts",
        "getSetCookie",
        "throwIfAborted",
        "toSorted",
      ]),
    ],
    "no-restricted-syntax": [
      "error",
      {
        selector: classOn(UNSTYLED),
        message: "On a phone this component ignores classes. Use `style`.",
      },
      {
        selector: `${classOn(["TextInput", "Field"])} ${withText(ALIGNMENT)}`,
        message: "On a phone this class throws on an input. Use `textAlign`.",
      },
      {
        selector: `JSXAttribute[name.name="className"] ${withText(SHRINK_AND_GROW)}`,
        message:
          "On a phone a lone child with `shrink` and `grow` never wraps. Use `flex-1`, or `grow`.",
      },
    ],
  },
};
