import type { ReactElement } from "react";
import { View } from "react-native";

import { formatVP, plural } from "@companion/core/format";
import { totalOf } from "@companion/core/market/market";
import type { MarketOffer } from "@companion/core/store/storefront";
import { shortfall } from "@companion/core/store/wallet";
import Button from "@/components/Button";
import Text from "@/components/Text";
import { useAnnouncement } from "@/lib/access/use-announcement";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useWallet } from "@/lib/store/use-store";

/** What the selected cards would cost in the game. */
export default function SelectionTotal({
  offers,
  onDone,
}: {
  offers: MarketOffer[];
  onDone(): void;
}): ReactElement {
  const wallet = useWallet();
  const { cost, saved } = totalOf(offers);
  const short = shortfall(cost, wallet);
  const need =
    short === null
      ? ""
      : short > 0
        ? ` · ${formatVP(short)} still needed`
        : " · you have enough";
  const [total, detail] =
    offers.length > 0
      ? [
          `${plural(offers.length, "card")}: ${formatVP(cost)}`,
          `You save ${formatVP(saved)}${need}`,
        ]
      : ["Tap cards to add them up", "Buying happens in the game."];
  const live = useAnnouncement(`${total}. ${detail}`);
  const isCramped = useIsCramped();
  return (
    <View className={isCramped ? "gap-2" : "flex-row items-center gap-3"}>
      <View accessible {...live} className={isCramped ? "" : "flex-1"}>
        <Text medium>{total}</Text>
        <Text size="small" tone="muted">
          {detail}
        </Text>
      </View>
      <Button variant="secondary" label="Done" onPress={onDone} />
    </View>
  );
}
