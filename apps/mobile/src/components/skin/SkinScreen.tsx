import type { ReactElement } from "react";

import { useLocalSearchParams } from "expo-router";

import CatalogProgress from "@/components/CatalogProgress";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import WishButton from "@/components/wishlist/WishButton";
import { useSkin } from "@/lib/skin/use-skin";

import LevelList from "./LevelList";
import SkinOffers from "./SkinOffers";
import SkinShowcase from "./SkinShowcase";
import SkinSightings from "./SkinSightings";

export default function SkinScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { skin, looks, isReward, isLoading } = useSkin(id);
  if (isLoading) {
    return (
      <Screen title="Skin">
        <Loading label="Opening the skin…" />
      </Screen>
    );
  }
  return (
    <Screen title="Skin" actions={<WishButton skin={skin} />}>
      <SkinShowcase
        key={skin.id}
        skin={skin}
        chromas={looks?.chromas ?? []}
        isReward={isReward}
      />
      <SkinOffers skinId={skin.id} />
      <CatalogProgress />
      <SkinSightings skinId={skin.id} looks={looks} />
      <LevelList looks={looks} />
    </Screen>
  );
}
