import type { ComponentProps, ReactElement } from "react";

import type { Item } from "@companion/core/catalog/item";

import Picture from "./Picture";

export default function ItemArt({
  item,
  ...props
}: { item: Item } & Omit<
  ComponentProps<typeof Picture>,
  "url" | "placeholder"
>): ReactElement {
  const placeholder =
    item.kind === "title" ? "format-quote-close" : "image-off-outline";
  return <Picture url={item.image} placeholder={placeholder} {...props} />;
}
