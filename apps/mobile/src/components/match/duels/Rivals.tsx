import type { ReactElement } from "react";
import { View } from "react-native";

import { plural } from "@companion/core/format";
import type { Duel } from "@companion/core/match/duels";
import { colors } from "@companion/ui/colors";
import Card from "@/components/Card";
import Text from "@/components/Text";
import Wash from "@/components/Wash";
import { useIsCramped } from "@/lib/access/use-is-cramped";
import { useMatchView } from "@/lib/match/match-view";

import AgentPortrait from "../AgentPortrait";

/** The opponent who won most duels against the viewer, or all who tie for that. */
export default function Rivals({
  against,
  duels,
}: {
  against: string;
  duels: Duel[];
}): ReactElement {
  const { nameOf } = useMatchView();
  const isCramped = useIsCramped();
  const [first] = duels;
  return (
    <Card accessible className="flex-row items-center gap-3 p-3">
      {first && <Wash color={colors["loss-wash"]} sideways />}
      {first && !isCramped && (
        <AgentPortrait agentId={first.opponent.agentId} size={44} />
      )}
      <View className="flex-1">
        <Text
          size="caption"
          tone="muted"
        >{`Won most duels against ${against}`}</Text>
        <Text medium>
          {duels.map(({ opponent }) => nameOf(opponent)).join(", ") || "Nobody"}
        </Text>
        {first && (
          <Text size="small" tone="loss">
            {plural(first.lost, "kill") + (duels.length > 1 ? " each" : "")}
          </Text>
        )}
      </View>
    </Card>
  );
}
