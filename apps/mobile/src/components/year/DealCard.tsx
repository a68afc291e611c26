import type { ReactElement } from "react";

import { formatDate, formatVP } from "@companion/core/format";
import { saving } from "@companion/core/market/market";
import type { Review } from "@companion/sync/year/read-review";
import StoryFigures from "@/components/story/StoryFigures";
import StorySkin from "@/components/story/StorySkin";

import YearFrame from "./YearFrame";

export default function DealCard({
  year,
  deal,
}: Pick<Review, "year" | "deal">): ReactElement {
  return (
    <YearFrame
      year={year}
      title="Best deal"
      detail="Night Market"
      otherwise={`No Night Market offer was seen in ${year}.`}
    >
      {deal && (
        <>
          <StorySkin
            skin={deal.skin}
            cost={deal.discountCost}
            discount={deal}
            size={24}
          />
          <StoryFigures
            size={24}
            figures={{
              "Off the full price": formatVP(saving(deal)),
              Offered: formatDate(deal.seenAt, deal.seenAt),
            }}
          />
        </>
      )}
    </YearFrame>
  );
}
