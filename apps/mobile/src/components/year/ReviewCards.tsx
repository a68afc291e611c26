import { useState, type ReactElement } from "react";

import type { Review } from "@companion/sync/year/read-review";
import Pager, { PAGER_BAR_HEIGHT } from "@/components/Pager";
import Screen from "@/components/Screen";
import ShareButton from "@/components/story/ShareButton";
import StoryPreview from "@/components/story/StoryPreview";
import StoryRoom from "@/components/story/StoryRoom";

import DealCard from "./DealCard";
import JourneyCard from "./JourneyCard";
import RarestCard from "./RarestCard";
import RecapCard from "./RecapCard";

export default function ReviewCards({
  review: { year, recap, journey, deal },
}: {
  review: Review;
}): ReactElement {
  const [index, setIndex] = useState(0);
  const cards = [
    {
      name: "store",
      data: recap,
      story: <RecapCard year={year} recap={recap} />,
    },
    {
      name: "rank",
      data: journey,
      story: <JourneyCard year={year} journey={journey} />,
    },
    {
      name: "rarest",
      data: recap,
      story: <RarestCard year={year} recap={recap} />,
    },
    {
      name: "best-deal",
      data: deal,
      story: <DealCard year={year} deal={deal} />,
    },
  ];
  const card = cards[index];
  return (
    <Screen
      title="Year in Review"
      scrolls={false}
      footer={
        card && (
          <ShareButton
            name={`${year}-${card.name}`}
            story={card.story}
            disabled={!card.data}
          />
        )
      }
    >
      <StoryRoom>
        {({ width, height }) => (
          <Pager
            noun="card"
            items={cards}
            index={index}
            onChange={setIndex}
            height={height - PAGER_BAR_HEIGHT}
            itemWidth={width}
          >
            {({ story }, position) => (
              <StoryPreview
                room={{ width, height: height - PAGER_BAR_HEIGHT }}
                isAside={position !== index}
              >
                {story}
              </StoryPreview>
            )}
          </Pager>
        )}
      </StoryRoom>
    </Screen>
  );
}
