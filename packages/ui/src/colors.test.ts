import assert from "node:assert/strict";
import { test } from "node:test";

import { colors, tierColors } from "./colors";

function luminance(hex) {
  const [r, g, b] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * r + 0.7152 * g + 0.0722 * b;
}

function assertReadable(text, ground) {
  const ratio = (luminance(text) + 0.05) / (luminance(ground) + 0.05);
  assert.ok(ratio >= 4.5, `${text} on ${ground} is ${ratio.toFixed(2)}:1`);
}

test("every text tone reaches 4.5:1 on every ground", () => {
  const tones = ["ink", "muted", "accent-ink", "win", "loss", "warning"];
  const grounds = [
    ...Object.entries(colors)
      .filter(([name]) => /background|card|raised|wash/.test(name))
      .map(([, hex]) => hex),
    ...tierColors.map((tier) => tier.wash),
  ];
  for (const tone of tones)
    for (const ground of grounds) assertReadable(colors[tone], ground);
  assertReadable(colors.ink, colors.accent);
  for (const tier of tierColors) assertReadable(tier.ink, tier.wash);
});
