import type { ReactElement } from "react";

import { formatNumber, formatSigned } from "@companion/core/format";
import type { RankJourney } from "@companion/core/year/journey";
import StoryBox from "@/components/story/StoryBox";
import StoryFigures from "@/components/story/StoryFigures";

import JourneyChart from "./JourneyChart";
import RankStop from "./RankStop";
import YearFrame from "./YearFrame";

export default function JourneyCard({
  year,
  journey,
}: {
  year: number;
  journey: RankJourney | null;
}): ReactElement {
  return (
    <YearFrame
      year={year}
      title="Rank journey"
      otherwise={`No ranked match was saved in ${year}.`}
    >
      {journey && (
        <>
          <StoryBox flex={1} flexDirection="row" gap={8}>
            <RankStop label="Start" tier={journey.firstTier} />
            <RankStop label="Peak" tier={journey.peakTier} />
            <RankStop label="Finish" tier={journey.lastTier} />
          </StoryBox>
          {journey.trend && <JourneyChart trend={journey.trend} />}
          <StoryFigures
            size={24}
            figures={{
              "Ranked matches": formatNumber(journey.matches),
              "Net RR": formatSigned(journey.netRr),
            }}
          />
        </>
      )}
    </YearFrame>
  );
}
