import { artUrl, PREVIEW_VIDEO_URL } from "../art/urls";
import { TIERS } from "../world/skins";
import type { Recordings } from "./recordings";

type Entry = Record<string, unknown>;

const SHAPES: Record<string, string> = {
  playercards: "card",
  buddies: "buddy",
  sprays: "spray",
  agents: "agent",
  maps: "map",
  competitivetiers: "rank",
};

/** Swaps every outside address for the stand-in's own art. */
function withArt(value: unknown, art: string): unknown {
  if (typeof value === "string" && /^https?:\/\//.test(value))
    return value.endsWith(".mp4") ? PREVIEW_VIDEO_URL : art;
  if (Array.isArray(value)) return value.map((entry) => withArt(entry, art));
  if (typeof value !== "object" || value === null) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, entry]) => [key, withArt(entry, art)]),
  );
}

async function readData(
  recordings: Recordings,
  name: string,
): Promise<unknown> {
  const file = `catalog/${name}.json`;
  if (!recordings.files.includes(file)) return undefined;
  return (JSON.parse(await recordings.read(file)) as Entry).data;
}

/** A recorded list's `data`, or undefined where the folder has none. */
export async function replayList(
  recordings: Recordings,
  name: string,
): Promise<unknown> {
  const data = await readData(recordings, name);
  if (!Array.isArray(data)) return data;
  const entries = data as Entry[];
  if (name !== "weapons") {
    return entries.map((entry, index) => {
      const shape = name === "bundles" ? "banner" : (SHAPES[name] ?? "spray");
      return withArt(entry, artUrl(shape, (index * 47) % 360));
    });
  }
  const tiers = ((await readData(recordings, "contenttiers")) ?? []) as Entry[];
  const hues = new Map(
    tiers.map(({ uuid, rank }) => [uuid, TIERS[Number(rank)]?.hue]),
  );
  return entries.map(({ skins, ...weapon }) => {
    const shape = String(weapon.displayName);
    return {
      ...(withArt(weapon, artUrl(shape, 0)) as Entry),
      skins: (skins as Entry[]).map((skin) =>
        withArt(skin, artUrl(shape, hues.get(skin.contentTierUuid) ?? 270)),
      ),
    };
  });
}
