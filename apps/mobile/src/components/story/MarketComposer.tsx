import type { ReactElement } from "react";

import { itemOf } from "@companion/core/catalog/item";
import { formatDate } from "@companion/core/format";
import { liveMarket } from "@companion/core/market/market";
import { localDay } from "@companion/core/time";
import { useAccount } from "@/lib/accounts/use-account";
import { useFaceDown } from "@/lib/market/use-face-down";
import { useSync } from "@/lib/runtime/use-runtime";
import { useStore } from "@/lib/store/use-store";

import Composer from "./Composer";
import FaceDownTile from "./FaceDownTile";
import NoStory from "./NoStory";
import StoryFrame from "./StoryFrame";
import StoryGrid from "./StoryGrid";
import StorySkin from "./StorySkin";

export default function MarketComposer(): ReactElement {
  const { gameName } = useAccount();
  const now = useSync().now();
  const store = useStore();
  const faceDown = useFaceDown();
  if (store === undefined || !faceDown) return <NoStory />;
  const market = liveMarket(store?.nightMarket, now);
  if (!store || !market?.items.length)
    return <NoStory reason="The Night Market is not live." />;
  return (
    <Composer name={`night-market-${localDay(now)}`}>
      <StoryFrame
        kicker={gameName}
        title="My Night Market"
        detail={`Until ${formatDate(market.endsAt, now)}`}
      >
        <StoryGrid>
          {market.items.map((offer) =>
            faceDown.includes(offer.skinLevelId) ? (
              <FaceDownTile key={offer.skinLevelId} />
            ) : (
              <StorySkin
                key={offer.skinLevelId}
                skin={itemOf(store.items, offer.skinLevelId)}
                cost={offer.discountCost}
                discount={offer}
                size={12}
              />
            ),
          )}
        </StoryGrid>
      </StoryFrame>
    </Composer>
  );
}
