import { itemOf, type Item } from "@companion/core/catalog/item";
import { rotationStart } from "@companion/core/store/rotation";
import { isInYear, yearSpan } from "@companion/core/year/calendar";
import { bestDealOf, type YearDeal } from "@companion/core/year/deal";
import { journeyOf, type RankJourney } from "@companion/core/year/journey";
import { recapStores, type StoreRecap } from "@companion/core/year/stores";

import { editionRecord } from "../catalog/edition";
import { faceDownKeys, readFaceDown } from "../market/face-down";
import { readBetween } from "../matches/read-series";
import { rrUpdates } from "../matches/records";
import { marketsRecord, storeHistory } from "../store/records";
import type { Sync } from "../sync";

/** A part is null when the year left nothing to make it from. */
export interface Review {
  year: number;
  recap: StoreRecap | null;
  journey: RankJourney | null;
  deal: (YearDeal & { skin: Item }) | null;
}

/** The prefixes of the keys of all the records that `readReview` depends on. */
export function reviewKeys(accountId: string): string[] {
  return [
    editionRecord.key,
    storeHistory.scope(accountId),
    rrUpdates.scope(accountId),
    ...faceDownKeys(accountId),
  ];
}

/** One account's year, from what is on the phone. It makes no request. */
export async function readReview(
  sync: Sync,
  accountId: string,
  year: number,
): Promise<Review> {
  const { from, to } = yearSpan(year);
  const [history, updates, markets, faceDown] = await Promise.all([
    storeHistory.readAll(sync.records, accountId),
    readBetween(sync, accountId, rrUpdates, from, to),
    sync.records.read(marketsRecord(accountId)),
    readFaceDown(sync, accountId),
  ]);
  const stores = history.filter(({ resetsAt }) =>
    isInYear(rotationStart(resetsAt), year),
  );
  const deal = bestDealOf(markets, year, { faceDown, now: sync.now() });
  const offers = [
    ...history.flatMap((store) => store.offers),
    deal ?? [],
  ].flat();
  const items = await sync.catalog.lookUp(
    new Set(offers.map(({ skinLevelId }) => skinLevelId)),
  );
  return {
    year,
    recap: recapStores(stores, history, items),
    journey: journeyOf(updates),
    deal: deal && { ...deal, skin: itemOf(items, deal.skinLevelId) },
  };
}
