import * as v from "valibot";

import type { ItemKind, Items } from "@companion/core/catalog/item";

import { Id, readEach } from "../wire";
import { Link, Name, type ListName, type RawLists } from "./fields";

const WireExtra = v.object({
  uuid: Id,
  displayName: v.nullish(Name),
  titleText: v.nullish(Name),
  displayIcon: Link,
  fullTransparentIcon: Link,
  largeArt: Link,
  levels: v.nullish(v.array(v.object({ uuid: Id })), []),
});

const KINDS: [ListName, ItemKind][] = [
  ["bundles", "bundle"],
  ["buddies", "buddy"],
  ["cards", "card"],
  ["sprays", "spray"],
  ["titles", "title"],
  ["flex", "flex"],
  ["currencies", "currency"],
  ["agents", "agent"],
];

export function compactExtras(lists: RawLists): Items {
  const extras: Items = {};
  for (const [list, kind] of KINDS) {
    for (const extra of readEach(WireExtra, lists[list]).read) {
      const name = extra.titleText || extra.displayName;
      if (!name) continue;
      const image =
        extra.fullTransparentIcon ?? extra.largeArt ?? extra.displayIcon;
      // A buddy is offered under its level's id and shown under its own name.
      for (const { uuid } of kind === "buddy" ? extra.levels : [extra])
        extras[uuid] = { id: uuid, kind, name, image };
    }
  }
  return extras;
}
