const ours = (...names) =>
  names.flatMap((name) => [`@companion/${name}`, `@companion/${name}/**`]);

const REACT = {
  group: ["react", "react-native", "react-native-*", "expo", "expo-*"],
  message: "This package runs with no screen mounted: keep React out of it.",
};

const STAND_IN = {
  group: [...ours("stand-in"), "@companion/sync/demo/**"],
  allowTypeImports: true,
  message: "Only the demo loads the stand-in, so a real launch never does.",
};

const RELAY = {
  group: ours("api", "db", "env"),
  allowTypeImports: true,
  message: "The phone takes only types from the relay.",
};

function border(files, patterns, ignores = []) {
  return {
    files,
    ignores: ["**/*.test.*", ...ignores],
    rules: {
      "@typescript-eslint/no-restricted-imports": ["error", { patterns }],
    },
  };
}

/** Data flows one way: Riot, riot, sync, records, hooks, screens. */
export const borders = [
  border(
    ["packages/core/**", "packages/stand-in/**"],
    [REACT, { group: ["@companion/**"], message: "Imports nothing of ours." }],
  ),
  border(
    ["packages/riot/**"],
    [
      REACT,
      RELAY,
      {
        group: ours("sync", "stand-in", "ui"),
        message: "riot needs only core.",
      },
    ],
  ),
  border(["packages/sync/**"], [REACT, RELAY, STAND_IN], ["**/demo/**"]),
  border(["packages/sync/src/demo/**"], [REACT, RELAY]),
  border(
    ["apps/mobile/src/**"],
    [
      STAND_IN,
      RELAY,
      { group: ours("riot"), message: "Screens reach Riot through sync." },
    ],
    ["**/lib/demo/**"],
  ),
  border(
    ["apps/web/**", "packages/{api,db,env}/**"],
    [
      {
        group: ours("riot", "sync", "stand-in"),
        message: "The relay never contacts Riot.",
      },
    ],
  ),
];
