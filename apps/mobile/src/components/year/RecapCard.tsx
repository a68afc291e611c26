import type { ReactElement } from "react";

import { formatNumber, formatVP, plural } from "@companion/core/format";
import type { StoreRecap } from "@companion/core/year/stores";
import StoryFigures from "@/components/story/StoryFigures";
import StorySkin from "@/components/story/StorySkin";

import YearFrame from "./YearFrame";

export default function RecapCard({
  year,
  recap,
}: {
  year: number;
  recap: StoreRecap | null;
}): ReactElement {
  return (
    <YearFrame
      year={year}
      title="Store recap"
      otherwise={`No store was saved in ${year}.`}
    >
      {recap && (
        <>
          <StoryFigures
            size={34}
            figures={{
              "Stores checked": formatNumber(recap.stores),
              "Different skins": formatNumber(recap.skins),
            }}
          />
          <StoryFigures
            size={34}
            figures={{ "To buy every offer": formatVP(recap.totalVP) }}
          />
          <StorySkin
            skin={recap.mostSeen.skin}
            cost={recap.mostSeen.lastCostVP}
            note={`Most seen: ${plural(recap.mostSeen.count, "time")}`}
            size={18}
          />
        </>
      )}
    </YearFrame>
  );
}
