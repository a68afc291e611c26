import type { ReactElement } from "react";

import type { RoundLine } from "@companion/core/match/rounds";
import { colors } from "@companion/ui/colors";

import StoryBox from "./StoryBox";

/** Rounds won stand above the line, and rounds lost hang below it. */
export default function StoryRounds({
  rounds,
}: {
  rounds: RoundLine[];
}): ReactElement {
  return (
    <StoryBox flexDirection="row" height={24} gap={2} marginBottom={6}>
      {rounds.map(({ number, won }) => (
        <StoryBox
          key={number}
          flex={1}
          height={12}
          marginTop={won ? 0 : 12}
          backgroundColor={won ? colors.win : colors.loss}
        />
      ))}
    </StoryBox>
  );
}
