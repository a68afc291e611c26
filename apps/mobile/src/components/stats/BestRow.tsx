import type { ReactElement } from "react";
import { View } from "react-native";

import { formatNumber, formatPercent, plural } from "@companion/core/format";
import type { Best } from "@companion/core/stats/best";
import Picture from "@/components/Picture";
import Row from "@/components/Row";
import Text from "@/components/Text";

export default function BestRow({
  best,
  name,
  image,
}: {
  best: Best;
  name: string;
  image: string | null | undefined;
}): ReactElement {
  return (
    <Row
      title={name}
      detail={`${plural(best.games, "game")} · ${formatNumber(best.kd, 2)}\u00a0K/D`}
      leading={<Picture url={image} width={40} height={40} />}
      trailing={
        <View className="items-end">
          <Text medium>{formatPercent(best.winRate)}</Text>
          <Text size="caption" tone="muted">
            won
          </Text>
        </View>
      }
    />
  );
}
