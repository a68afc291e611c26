import type { ReactElement, ReactNode } from "react";

import Constants from "expo-constants";

import { colors } from "@companion/ui/colors";
import Wash from "@/components/Wash";
import { useRuntime } from "@/lib/runtime/use-runtime";
import { STORY_GRID } from "@/lib/story/canvas";

import StoryBox from "./StoryBox";
import StoryText from "./StoryText";

/** The ground of every story. Social apps cover its top and bottom margins. */
export default function StoryFrame({
  kicker,
  title,
  detail,
  wash = colors["accent-wash"],
  children,
}: {
  kicker: string;
  title: ReactNode;
  detail?: string;
  wash?: string;
  children: ReactNode;
}): ReactElement {
  const { demo } = useRuntime();
  return (
    <StoryBox
      {...STORY_GRID}
      backgroundColor={colors.background}
      overflow="hidden"
    >
      <Wash color={wash} to={colors.background} />
      <StoryBox flex={1} gap={14} padding={24} paddingVertical={52}>
        <StoryBox>
          <StoryText size={12} medium color={colors["accent-ink"]}>
            {kicker}
          </StoryText>
          <StoryText size={34} medium>
            {title}
          </StoryText>
          {detail ? (
            <StoryText size={13} color={colors.muted}>
              {detail}
            </StoryText>
          ) : null}
        </StoryBox>
        <StoryBox flex={1} gap={8}>
          {children}
        </StoryBox>
        <StoryBox flexDirection="row" justifyContent="space-between">
          <StoryText size={10} medium>
            {Constants.expoConfig?.name}
          </StoryText>
          <StoryText size={10} color={colors.muted}>
            {demo ? "Demo data" : "Not endorsed by Riot Games"}
          </StoryText>
        </StoryBox>
      </StoryBox>
    </StoryBox>
  );
}
