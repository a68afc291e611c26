import { Random } from "./random";

/** Written as a number that is valid JSON and parses to Infinity. */
const OVERFLOW = "<overflow>";

const JUNK = [
  ...[null, undefined, true, [], {}, [null]],
  ...["", "x", "../x", "__proto__", "constructor"],
  ...[-1, 0, 0.5, 1e308, OVERFLOW],
];

/** Favours what has parts of its own, so that deep values are reached too. */
function pickKey(random: Random, parent: Record<string, unknown>): string {
  const keys = Object.keys(parent);
  const deep = keys.filter(
    (key) => parent[key] && typeof parent[key] === "object",
  );
  return random.pick(deep.length > 0 && random.chance(0.5) ? deep : keys);
}

/** A copy of a JSON reply with a few values removed or replaced, chosen by seed. */
export function mutateJson(text: string, seed: number): string {
  const random = new Random(`mutation/${seed}`);
  const root: unknown = JSON.parse(text);
  for (let changes = random.int(1, 4); changes > 0; changes--) {
    let parent = root as Record<string, unknown>;
    let key = pickKey(random, parent);
    while (random.chance(0.85)) {
      const child = parent[key];
      if (
        typeof child !== "object" ||
        !child ||
        Object.keys(child).length === 0
      )
        break;
      parent = child as Record<string, unknown>;
      key = pickKey(random, parent);
    }
    parent[key] = structuredClone(random.pick(JUNK));
  }
  return JSON.stringify(root).replaceAll(`"${OVERFLOW}"`, "1e999");
}
