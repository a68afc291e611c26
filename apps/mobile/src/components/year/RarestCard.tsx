import type { ReactElement } from "react";

import { formatDate, formatNumber } from "@companion/core/format";
import { rotationStart } from "@companion/core/store/rotation";
import type { StoreRecap } from "@companion/core/year/stores";
import { tierColor } from "@companion/ui/colors";
import StoryFigures from "@/components/story/StoryFigures";
import StorySkin from "@/components/story/StorySkin";

import YearFrame from "./YearFrame";

export default function RarestCard({
  year,
  recap,
}: {
  year: number;
  recap: StoreRecap | null;
}): ReactElement {
  const seenAt = rotationStart(recap?.rarest.lastResetsAt ?? 0);
  return (
    <YearFrame
      year={year}
      title="Rarest offer"
      wash={tierColor(recap?.rarest.skin.tier?.rank).wash}
      otherwise={`No store was saved in ${year}.`}
    >
      {recap && (
        <>
          <StorySkin
            skin={recap.rarest.skin}
            cost={recap.rarest.lastCostVP}
            size={24}
          />
          <StoryFigures
            size={24}
            figures={{
              "Stores it was in": `${recap.rarest.count} of ${formatNumber(recap.storesEver)}`,
              "Offered on": formatDate(seenAt, seenAt),
            }}
          />
        </>
      )}
    </YearFrame>
  );
}
