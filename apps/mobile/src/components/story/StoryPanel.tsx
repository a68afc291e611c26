import type { ComponentProps, ReactElement } from "react";

import { colors } from "@companion/ui/colors";
import Wash from "@/components/Wash";

import StoryBox from "./StoryBox";

/** A card inside a story, on a wash if one is given. */
export default function StoryPanel({
  wash,
  children,
  ...style
}: ComponentProps<typeof StoryBox> & { wash?: string }): ReactElement {
  return (
    <StoryBox
      padding={10}
      borderWidth={1}
      borderColor={colors.border}
      backgroundColor={colors.card}
      overflow="hidden"
      {...style}
    >
      {wash ? <Wash color={wash} /> : null}
      {children}
    </StoryBox>
  );
}
