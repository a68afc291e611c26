import assert from "node:assert/strict";
import { test } from "node:test";

import { onMinimap } from "./minimap";

const map = {
  xMultiplier: 0.0001,
  yMultiplier: -0.0001,
  xScalarToAdd: 0.5,
  yScalarToAdd: 0.5,
};

test("the game's y runs across the minimap and its x runs down", () => {
  assert.deepEqual(onMinimap(map, { x: 0, y: 2500 }), {
    across: 0.75,
    down: 0.5,
  });
  assert.deepEqual(onMinimap(map, { x: 2500, y: 0 }), {
    across: 0.5,
    down: 0.25,
  });
});

test("a position off the map is not drawn", () => {
  assert.equal(onMinimap(map, { x: 0, y: 50_000 }), null);
  assert.equal(onMinimap(map, { x: 50_000, y: 0 }), null);
});
