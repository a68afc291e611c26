import type { ReactElement } from "react";

import { itemOf } from "@companion/core/catalog/item";
import { formatDate } from "@companion/core/format";
import { rotationDay, rotationStart } from "@companion/core/store/rotation";
import { useAccount } from "@/lib/accounts/use-account";
import { useSync } from "@/lib/runtime/use-runtime";
import { useStore } from "@/lib/store/use-store";

import Composer from "./Composer";
import NoStory from "./NoStory";
import StoryFrame from "./StoryFrame";
import StoryGrid from "./StoryGrid";
import StorySkin from "./StorySkin";

export default function StoreComposer(): ReactElement {
  const { gameName } = useAccount();
  const now = useSync().now();
  const store = useStore();
  if (store === undefined) return <NoStory />;
  if (!store?.offers.length)
    return <NoStory reason="Open the Store to fetch today's offers first." />;
  return (
    <Composer name={`store-${rotationDay(store.resetsAt)}`}>
      <StoryFrame
        kicker={gameName}
        title="My daily store"
        detail={formatDate(rotationStart(store.resetsAt), now)}
      >
        <StoryGrid>
          {store.offers.map(({ skinLevelId, costVP }) => (
            <StorySkin
              key={skinLevelId}
              skin={itemOf(store.items, skinLevelId)}
              cost={costVP}
              size={14}
            />
          ))}
        </StoryGrid>
      </StoryFrame>
    </Composer>
  );
}
