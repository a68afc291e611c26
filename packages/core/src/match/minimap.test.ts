import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { frameAround, inFrame, onMinimap } from "./minimap";
import { QUICK } from "./samples";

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

test("a frame stays on the map and holds every point", () => {
  const fraction = fc.nat(1000).map((value) => value / 1000);
  const isInside = (value) => value > -1e-9 && value < 1 + 1e-9;
  fc.assert(
    fc.property(
      fc.array(fc.record({ across: fraction, down: fraction }), {
        maxLength: 4,
      }),
      (points) => {
        const frame = frameAround(points);
        const edges = [frame.across, frame.down].flatMap((start) => [
          start,
          start + frame.size,
        ]);
        const placed = points.flatMap((point) =>
          Object.values(inFrame(frame, point)),
        );
        return [...edges, ...placed].every(isInside);
      },
    ),
    QUICK,
  );
});
