import type { ReactElement } from "react";

import {
  describeOffer,
  describeWait,
  type WishEntry,
} from "@companion/core/wishlist/entries";
import IconButton from "@/components/IconButton";
import Text from "@/components/Text";
import { useRemoveWish } from "@/lib/wishlist/use-wishlist";

import SkinLine from "./SkinLine";
import SwipeToRemove from "./SwipeToRemove";

export default function WishRow({
  entry,
  now,
}: {
  entry: WishEntry;
  now: number;
}): ReactElement {
  const remove = useRemoveWish();
  const { skin, offers, isOwned } = entry;
  const note = describeWait(entry, now);
  return (
    <SwipeToRemove onRemove={() => remove(entry)}>
      {(isSwiping) => (
        <SkinLine
          disabled={isSwiping}
          skin={skin}
          isMarked={offers.length > 0}
          button={
            <IconButton
              icon="close"
              tone="muted"
              label={`Remove ${skin.name} from wishlist`}
              onPress={() => {
                if (!isSwiping) void remove(entry);
              }}
            />
          }
        >
          {offers.map((offer) => (
            <Text key={offer.place} size="small" tone="accent-ink">
              {describeOffer(offer, now)}
            </Text>
          ))}
          {note ? (
            <Text size="small" tone={isOwned ? "win" : "muted"}>
              {note}
            </Text>
          ) : null}
        </SkinLine>
      )}
    </SwipeToRemove>
  );
}
