import type { ComponentProps, ReactElement } from "react";

import { colors } from "@companion/ui/colors";
import StoryFrame from "@/components/story/StoryFrame";
import StoryPanel from "@/components/story/StoryPanel";
import StoryText from "@/components/story/StoryText";
import { useAccount } from "@/lib/accounts/use-account";

export default function YearFrame({
  year,
  otherwise,
  children,
  ...frame
}: {
  year: number;
  /** What the card says when it has no content. */
  otherwise: string;
} & Omit<ComponentProps<typeof StoryFrame>, "kicker">): ReactElement {
  const kicker = [`${year} in review`, useAccount().gameName];
  return (
    <StoryFrame kicker={kicker.filter(Boolean).join(" · ")} {...frame}>
      {children ?? (
        <StoryPanel flex={1} justifyContent="center" padding={32}>
          <StoryText
            size={20}
            lines={4}
            color={colors.muted}
            textAlign="center"
          >
            {otherwise}
          </StoryText>
        </StoryPanel>
      )}
    </StoryFrame>
  );
}
