import type { ReactElement } from "react";

import { colors } from "@companion/ui/colors";

import StoryBox from "./StoryBox";
import StoryPanel from "./StoryPanel";
import StoryText from "./StoryText";

/** A row of figures, by their labels. */
export default function StoryFigures({
  figures,
  size = 20,
}: {
  figures: Record<string, string>;
  size?: number;
}): ReactElement {
  return (
    <StoryBox flexDirection="row" gap={8}>
      {Object.entries(figures).map(([label, value]) => (
        <StoryPanel key={label} flex={1} padding={size * 0.4}>
          <StoryText size={size} medium>
            {value}
          </StoryText>
          <StoryText size={Math.min(size / 2, 13)} color={colors.muted}>
            {label}
          </StoryText>
        </StoryPanel>
      ))}
    </StoryBox>
  );
}
