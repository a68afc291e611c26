import type { ReactElement, ReactNode } from "react";

import { router } from "expo-router";

import type { Item } from "@companion/core/catalog/item";
import ItemArt from "@/components/ItemArt";
import Row from "@/components/Row";

export default function SkinLine({
  skin,
  detail,
  trailing,
}: {
  skin: Item;
  detail?: string;
  trailing: ReactNode;
}): ReactElement {
  return (
    <Row
      leading={<ItemArt item={skin} width={56} height={36} />}
      title={skin.name}
      detail={detail}
      trailing={trailing}
      onPress={() => router.push(`/skin/${skin.id}`)}
    />
  );
}
