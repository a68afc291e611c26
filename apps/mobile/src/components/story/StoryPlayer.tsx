import type { ReactElement } from "react";

import { formatNumber } from "@companion/core/format";
import {
  agentImage,
  agentName,
  kdaText,
  type Names,
} from "@companion/core/match/labels";
import type { ScoreLine } from "@companion/core/match/scoreboard";
import { rrText, rrTone } from "@companion/core/rank/rr";
import { colors } from "@companion/ui/colors";

import StoryBox from "./StoryBox";
import StoryPanel from "./StoryPanel";
import StoryPicture from "./StoryPicture";
import StoryText from "./StoryText";

const MVP = { match: " · Match MVP", team: " · Team MVP" };

export default function StoryPlayer({
  line: { player, totals, kd, mvp },
  rr,
  names,
}: {
  line: ScoreLine;
  rr: number | null;
  names: Names;
}): ReactElement {
  return (
    <StoryPanel flex={1} flexDirection="row" alignItems="center" gap={14}>
      <StoryBox width={96} height={96}>
        <StoryPicture url={agentImage(names, player.agentId)} />
      </StoryBox>
      <StoryBox flex={1}>
        <StoryText size={13} medium color={colors["accent-ink"]}>
          {agentName(names, player.agentId) + (mvp ? MVP[mvp] : "")}
        </StoryText>
        <StoryText size={34} medium>
          {kdaText(totals)}
        </StoryText>
        <StoryBox flexDirection="row" gap={10}>
          <StoryText size={13} color={colors.muted}>
            {`${formatNumber(kd, 2)} K/D`}
          </StoryText>
          {rr !== null && (
            <StoryText size={13} medium color={colors[rrTone(rr)]}>
              {rrText(rr)}
            </StoryText>
          )}
        </StoryBox>
      </StoryBox>
    </StoryPanel>
  );
}
