import type { ReactElement } from "react";
import { View } from "react-native";

import { agentImage } from "@companion/core/match/labels";
import Picture from "@/components/Picture";
import { useMatchView } from "@/lib/match/match-view";

export default function AgentPortrait({
  agentId,
  size = 28,
}: {
  agentId: string | null;
  size?: number;
}): ReactElement {
  const { names } = useMatchView();
  return (
    <View
      aria-hidden
      className="bg-raised overflow-hidden rounded-full"
      style={{ width: size, height: size }}
    >
      <Picture
        url={agentImage(names, agentId)}
        fit="cover"
        placeholder="account"
      />
    </View>
  );
}
