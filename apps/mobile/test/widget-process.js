// Runs an iOS layout as the widget's process does: as text, in an empty context,
// with only the names that expo-widgets' own bundle defines.
const vm = require("node:vm");

const STUBS = {
  expo: "expo-stub",
  "expo-modules-core": "expo-modules-core-stub",
  react: "react-stub",
  "react/jsx-runtime": "jsx-runtime-stub",
  "react/jsx-dev-runtime": "jsx-runtime-stub",
  "react-native": "react-native-stub",
};

const EMPTIED = [
  "react-native/Libraries/Components/TextInput/TextInputState",
  "react-native-reanimated",
  "react-native-worklets",
];

/** Call it from a test file that renders no screens, since it replaces React. */
function loadNames() {
  jest.resetModules();
  const stub = (file) => jest.requireActual(`expo-widgets/bundle/${file}.ts`);
  for (const [name, file] of Object.entries(STUBS))
    jest.doMock(name, () => stub(file));
  for (const name of EMPTIED) jest.doMock(name, () => ({}));
  return {
    ...require("@expo/ui/swift-ui"),
    ...require("@expo/ui/swift-ui/modifiers"),
    ...stub("jsx-runtime-stub"),
  };
}

/** The views that the native side can draw. Any other is left blank. */
const DRAWN = require("node:fs")
  .readFileSync(
    require.resolve("expo-widgets/ios/Widgets/DynamicView.swift"),
    "utf8",
  )
  .match(/(?<=case ")[\w.]+/g);

/** What a tree reads as. A running timer reads "timer to" and its end. */
function wordsOf(node) {
  if (Array.isArray(node)) return node.flatMap(wordsOf);
  if (!node) return [];
  if (!DRAWN.includes(node.type)) throw new Error(`Cannot draw ${node.type}.`);
  const { text, timerInterval, children } = node.props;
  if (timerInterval) return [`timer to ${timerInterval.upper}`];
  return text ? [text] : wordsOf(children);
}

let names;

function runLayout(layout, props, environment) {
  names ??= loadNames();
  const run = vm.runInNewContext(`(${layout})`, { ...names, Date });
  return run(props, environment);
}

module.exports = { runLayout, wordsOf };
