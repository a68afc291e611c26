import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { searchTextOf, wordsOf } from "./fold";
import { LONGEST_QUERY, NO_FILTER, SkinIndex } from "./skin-index";

const skinOf = (name, index) => ({
  id: name,
  kind: "skin",
  name,
  image: null,
  tier: index === 0 ? undefined : { rank: index % 2, name: `T${index % 2}` },
  weaponId: name.split(" ").at(-1),
  isReward: false,
});

const NAMES = [
  "Reaver Vandal",
  "Reaver Phantom",
  "Prime//2.0 Phantom",
  "Gaia's Vengeance Vandal",
  "Évori Dreamwings Odin",
  "Großmeister Ares",
  "Kılıç Melee",
  "리버 밴달",
  "ＲＧＸ ヴァンダル",
];
const index = new SkinIndex(NAMES.map(skinOf));
const found = (...search) => index.search(...search).map(({ name }) => name);

for (const [query, names] of [
  ["vandal reaver", ["Reaver Vandal"]],
  ["  REAVER\u00a0\t van ", ["Reaver Vandal"]],
  ["eave", ["Reaver Phantom", "Reaver Vandal"]],
  ["evori", ["Évori Dreamwings Odin"]],
  ["e\u0301vori\u200b", ["Évori Dreamwings Odin"]],
  ["réaver phantom", ["Reaver Phantom"]],
  ["gaia’s", ["Gaia's Vengeance Vandal"]],
  ["gaias", ["Gaia's Vengeance Vandal"]],
  ["prime 2.0", ["Prime//2.0 Phantom"]],
  ["//", ["Prime//2.0 Phantom"]],
  ["grossmeister", ["Großmeister Ares"]],
  ["KILIC", ["Kılıç Melee"]],
  ["밴다", ["리버 밴달"]],
  ["rgx ｳﾞｧﾝ", ["ＲＧＸ ヴァンダル"]],
  [".*", []],
  ["reaver odin", []],
]) {
  test(`"${query}" finds ${names.join(" and ") || "nothing"}`, () => {
    assert.deepEqual(found(query), names);
  });
}

test("an empty query lists every skin, and one past the limit none", () => {
  assert.equal(found("  ").length, NAMES.length);
  assert.deepEqual(found("a ".repeat(LONGEST_QUERY)), []);
});

test("weapon, tier and ownership narrow the result together", () => {
  const owned = new Set(["Reaver Phantom"]);
  const phantoms = { ...NO_FILTER, weaponId: "Phantom" };
  assert.equal(found("", phantoms).length, 2);
  assert.deepEqual(found("", { ...phantoms, tierRank: 0 }), [
    "Prime//2.0 Phantom",
  ]);
  assert.deepEqual(found("", { ...phantoms, isOwned: true }, owned), [
    ...owned,
  ]);
  assert.deepEqual(found("reaver", { ...NO_FILTER, isOwned: false }, owned), [
    "Reaver Vandal",
  ]);
  assert.deepEqual(
    index.tiers.map(({ rank }) => rank),
    [0, 1],
  );
});

test("a result never depends on what was typed before", () => {
  const text = (maxLength) =>
    fc.string({ unit: fc.constantFrom(..."abÉe' "), maxLength });
  fc.assert(
    fc.property(fc.array(text(8)), fc.array(text(4)), (names, queries) => {
      const typedInto = new SkinIndex(names.map(skinOf));
      for (const query of queries) {
        const expected = names.filter((name) =>
          wordsOf(query).every((word) => searchTextOf(name).includes(word)),
        );
        const got = typedInto.search(query).map(({ name }) => name);
        assert.deepEqual(got.sort(), expected.sort());
      }
    }),
    { seed: 1, numRuns: 300 },
  );
});

test("any name is found by its own words in reverse", () => {
  fc.assert(
    fc.property(fc.string({ unit: "grapheme", maxLength: 12 }), (name) => {
      const query = name.split(" ").reverse().join("  ");
      assert.equal(new SkinIndex([skinOf(name, 0)]).search(query).length, 1);
    }),
    { seed: 1 },
  );
});
