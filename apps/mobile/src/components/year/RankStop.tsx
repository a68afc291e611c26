import type { ReactElement } from "react";

import { rankName } from "@companion/core/match/labels";
import { colors } from "@companion/ui/colors";
import StoryBox from "@/components/story/StoryBox";
import StoryPanel from "@/components/story/StoryPanel";
import StoryPicture from "@/components/story/StoryPicture";
import StoryText from "@/components/story/StoryText";
import { useCatalogPart } from "@/lib/catalog/use-catalog";

export default function RankStop({
  label,
  tier,
}: {
  label: string;
  tier: number;
}): ReactElement {
  const names = useCatalogPart("game");
  return (
    <StoryPanel
      flex={1}
      padding={6}
      gap={8}
      alignItems="center"
      justifyContent="center"
    >
      <StoryText size={11} color={colors.muted}>
        {label}
      </StoryText>
      <StoryBox width={60} height={60}>
        <StoryPicture url={names?.ranks[tier]?.image} />
      </StoryBox>
      <StoryText size={13} medium lines={2} textAlign="center">
        {rankName(names, tier)}
      </StoryText>
    </StoryPanel>
  );
}
