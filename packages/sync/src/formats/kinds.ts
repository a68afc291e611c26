// For tests.
import { accountsRecord } from "../accounts/accounts";
import * as alerts from "../alerts/records";
import { editionRecord } from "../catalog/edition";
import { versionRecord } from "../catalog/version";
import { pairedAtRecord } from "../demo/demo-friend";
import { liveActivityRecord } from "../glance/records";
import { demoIsOpenRecord } from "../launch";
import { revealedRecord } from "../market/face-down";
import { matchRecord } from "../match/records";
import * as matches from "../matches/records";
import { progressRecord } from "../progress/records";
import type { RecordRef } from "../records/record";
import { decodeRecord, SET_ASIDE } from "../records/records";
import * as relay from "../relay/records";
import { clockOffsetRecord } from "../server-clock";
import { settingsRecord } from "../settings";
import * as store from "../store/records";
import { streakRecord } from "../streak/records";
import { wishlistRecord } from "../wishlist/wishlist";

/** Every kind of record, with "*" for each id in its key. */
export const KINDS: RecordRef<unknown>[] = [
  accountsRecord,
  alerts.alertSettingsRecord,
  alerts.backgroundRecord,
  alerts.promptRecord,
  alerts.remindersRecord,
  clockOffsetRecord,
  demoIsOpenRecord,
  editionRecord,
  liveActivityRecord,
  pairedAtRecord,
  relay.draftRecord,
  relay.featuresRecord,
  relay.friendsRecord,
  relay.relayRecord,
  settingsRecord,
  streakRecord,
  versionRecord,
  ...[
    alerts.alertsRecord,
    alerts.checkRecord,
    matches.rankRecord,
    matches.syncMarksRecord,
    progressRecord,
    revealedRecord,
    store.marketsRecord,
    store.ownedRecord,
    store.storeRecord,
    store.walletRecord,
    wishlistRecord,
  ].map((ofAccount) => ofAccount("*")),
  matchRecord("*", "*"),
  ...[store.storeHistory, matches.matchRows, matches.rrUpdates].flatMap(
    (series) => [series.index("*"), series.chunk("*", "*")],
  ),
];

export function kindOf(key: string): RecordRef<unknown> | undefined {
  const pattern = key.replace(/(?<=^account\/|\/(?:match|chunk)\/)[^/]+/g, "*");
  return KINDS.find((kind) => kind.key === pattern);
}

/** The keys whose values the app would set aside, or has. */
export function unreadableKeys(values: Map<string, string>): string[] {
  return [...values].flatMap(([key, text]) => {
    const kind = kindOf(key);
    return kind &&
      !key.includes(SET_ASIDE) &&
      decodeRecord(kind.format, text) !== undefined
      ? []
      : key;
  });
}
