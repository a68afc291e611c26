import type { ReactElement } from "react";

import { colors } from "@companion/ui/colors";

import StoryBox from "./StoryBox";
import StoryPanel from "./StoryPanel";
import StoryText from "./StoryText";

export default function FaceDownTile(): ReactElement {
  return (
    <StoryPanel
      flex={1}
      padding={9}
      gap={16}
      alignItems="center"
      justifyContent="center"
      wash={colors["accent-wash"]}
    >
      <StoryBox
        width={30}
        height={30}
        borderWidth={2}
        borderColor={colors["accent-ink"]}
        transform={[{ rotate: "45deg" }]}
      />
      <StoryText size={10} color={colors.muted}>
        Still face down
      </StoryText>
    </StoryPanel>
  );
}
