import type { ReactElement } from "react";

import { Redirect, useLocalSearchParams } from "expo-router";
import * as v from "valibot";

import { PlayerIdSchema } from "@companion/core/account";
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
  // The id comes from a link. A skin's has the same form as a player's.
  if (!v.is(PlayerIdSchema, id)) return <Redirect href="/" />;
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
