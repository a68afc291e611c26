import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";

import { MODULES } from "./prebuild";
import { compileForPhones, usedClasses } from "./styles";

const ATTRIBUTES =
  "react-native/Libraries/Components/View/ReactNativeStyleAttributes.js";
const KNOWN = readFileSync(join(MODULES, ATTRIBUTES), "utf8").match(
  /(?<=^ {2})\w+(?=:)/gm,
);

const used = usedClasses();
const sheet = compileForPhones();

const declarationsOf = (name) =>
  (sheet.get(name) ?? []).flatMap(({ d = [] }) => d);

test("every class in use gives a style on a phone", () => {
  assert.ok(used.length > 100);
  assert.deepEqual(
    used.filter((name) => declarationsOf(name).length === 0),
    [],
  );
});

test("every class in use is a fixed value of a property that React Native knows", () => {
  const isPlain = ([property, value]) =>
    KNOWN.includes(property) ||
    // A phone has one border style for all sides, and it is solid.
    (/^border\w+Style$/.test(property) && value === "solid");
  assert.deepEqual(
    used.filter(
      (name) => !declarationsOf(name).flatMap(Object.entries).every(isPlain),
    ),
    [],
  );
});

test("sizes, colours and fonts come out as on the web", () => {
  const expected = {
    "px-5": { paddingInline: 20 },
    "min-h-11": { minHeight: 44 },
    "text-body": { fontSize: 16 },
    "text-muted": { color: "#9a979c" },
    "font-plex-medium": { fontFamily: "IBMPlexSans-Medium" },
    "active:opacity-60": { opacity: 0.6 },
  };
  for (const [name, style] of Object.entries(expected))
    assert.deepEqual(declarationsOf(name), [style]);
});
