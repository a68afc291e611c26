import { Random } from "./random";

const JUNK = [null, undefined, "", "x", -1, 0.5, 1e308, true, [], {}, [null]];

/** A copy of a JSON reply with a few values removed or replaced, chosen by seed. */
export function mutateJson(text: string, seed: number): string {
  const random = new Random(`mutation/${seed}`);
  const root: unknown = JSON.parse(text);
  for (let changes = random.int(1, 4); changes > 0; changes--) {
    let parent = root as Record<string, unknown>;
    let key = random.pick([...Object.keys(parent), "extra"]);
    while (random.chance(0.85)) {
      const child = parent[key];
      if (
        typeof child !== "object" ||
        !child ||
        Object.keys(child).length === 0
      )
        break;
      parent = child as Record<string, unknown>;
      key = random.pick(Object.keys(parent));
    }
    parent[key] = structuredClone(random.pick(JUNK));
  }
  return JSON.stringify(root);
}
