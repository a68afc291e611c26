import type { ReactElement, ReactNode } from "react";

import Screen from "@/components/Screen";

import ShareButton from "./ShareButton";
import StoryPreview from "./StoryPreview";
import StoryRoom from "./StoryRoom";

/** Shows a story, and opens the share sheet for it as soon as it is drawn. */
export default function Composer({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Screen
      title="Story"
      scrolls={false}
      footer={<ShareButton name={name} story={children} startsAtOnce />}
    >
      <StoryRoom>
        {(room) => <StoryPreview room={room}>{children}</StoryPreview>}
      </StoryRoom>
    </Screen>
  );
}
