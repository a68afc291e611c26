import type { ReactElement } from "react";

import { formatNumber } from "@companion/core/format";
import {
  agentImage,
  agentName,
  kdaText,
  ordinal,
  type Names,
} from "@companion/core/match/labels";
import type { Seat } from "@companion/core/match/match";
import type { ScoreLine } from "@companion/core/match/scoreboard";
import { colors } from "@companion/ui/colors";

import StoryBox from "./StoryBox";
import StoryPanel from "./StoryPanel";
import StoryPicture from "./StoryPicture";
import StoryText from "./StoryText";

function noteOf({ acs, place }: ScoreLine): string {
  if (place !== null) return ordinal(place);
  return acs === null ? "" : `${formatNumber(acs)} ACS`;
}

/** The player's team, or the top of a free-for-all, by agent alone. */
export default function StoryTeam({
  lines,
  seat,
  most,
  names,
}: {
  lines: ScoreLine[];
  seat: Seat;
  /** How many lines there is room for. The player's is always among them. */
  most: number;
  names: Names;
}): ReactElement {
  const others = lines.filter(({ player }) => player.seat !== seat);
  const leftOut = others.slice(most - 1);
  const shown = lines.filter((line) => !leftOut.includes(line));
  return (
    <StoryPanel padding={0}>
      {shown.map((line) => (
        <StoryBox
          key={line.player.seat}
          height={32}
          flexDirection="row"
          alignItems="center"
          gap={8}
          paddingHorizontal={10}
          backgroundColor={
            line.player.seat === seat ? colors["accent-wash"] : undefined
          }
        >
          <StoryBox width={22} height={22}>
            <StoryPicture url={agentImage(names, line.player.agentId)} />
          </StoryBox>
          <StoryText size={12} flex={1}>
            {agentName(names, line.player.agentId)}
          </StoryText>
          <StoryText size={12} color={colors.muted}>
            {noteOf(line)}
          </StoryText>
          <StoryText size={12} medium width={64} textAlign="right">
            {kdaText(line.totals)}
          </StoryText>
        </StoryBox>
      ))}
    </StoryPanel>
  );
}
