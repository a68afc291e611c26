import * as v from "valibot";

import { AccountSchema, type Account } from "@companion/core/account";
import { mergeStreaks } from "@companion/core/streak/merge";

import { putAccount, readAccount } from "../accounts/accounts";
import { alertSettingsRecord } from "../alerts/records";
import { liveActivityRecord } from "../glance/records";
import { PackedMatchSchema, type PackedMatch } from "../match/packed-match";
import { matchRecord } from "../match/records";
import {
  matchRows,
  mergeRows,
  mergeRrUpdates,
  rrUpdates,
} from "../matches/records";
import { SET_ASIDE } from "../records/records";
import { settingsRecord } from "../settings";
import { marketsRecord, storeHistory } from "../store/records";
import { streakRecord } from "../streak/records";
import { wishlistRecord } from "../wishlist/wishlist";
import { mergeMarkets, mergeSnapshots, mergeWishes } from "./merge";
import {
  recordPart,
  seriesPart,
  settingPart,
  settingsPart,
  type Part,
} from "./part";

const account: Part<Omit<Account, "id" | "signedOutAt" | "secretsMissingAt">> =
  {
    schema: v.omit(AccountSchema, ["id", "signedOutAt", "secretsMissingAt"]),
    async export(sync, accountId, emit) {
      emit(v.parse(account.schema, await readAccount(sync, accountId)));
    },
    async merge(sync, id, data) {
      if (await readAccount(sync, id)) return 0;
      // A backup has no secrets, so the account asks for a sign-in.
      await putAccount(sync, { id, ...data, signedOutAt: sync.now() });
      return 1;
    },
  };

const match: Part<PackedMatch> = {
  schema: PackedMatchSchema,
  async export({ records }, accountId, emit) {
    const { key: prefix, format } = matchRecord(accountId, "");
    for (const key of (await records.keys(prefix)).sort()) {
      if (key.includes(SET_ASIDE)) continue;
      const packed = await records.read({ key, format });
      if (packed) emit(packed);
    }
  },
  async merge({ records }, accountId, packed) {
    const ref = matchRecord(accountId, packed.id);
    return Number(
      (await records.update(ref, (saved) => saved ?? packed)) === packed,
    );
  },
};

/**
 * In the order of the file. The account leads, so that a kill leaves no data
 * that cannot be seen or removed, and details come before the rows that open them.
 */
export const ACCOUNT_PARTS = {
  account,
  wishlist: recordPart(wishlistRecord, mergeWishes),
  stores: seriesPart(storeHistory, mergeSnapshots),
  markets: recordPart(marketsRecord, mergeMarkets),
  match,
  matchRows: seriesPart(matchRows, mergeRows),
  rr: seriesPart(rrUpdates, mergeRrUpdates),
};

export const INSTALL_PARTS = {
  streak: recordPart(() => streakRecord, mergeStreaks),
  settings: settingsPart(settingsRecord),
  alertSettings: settingsPart(alertSettingsRecord),
  liveActivity: settingPart(liveActivityRecord),
};

export type PartName = keyof typeof ACCOUNT_PARTS | keyof typeof INSTALL_PARTS;

export const PARTS: Record<PartName, Part> = {
  ...ACCOUNT_PARTS,
  ...INSTALL_PARTS,
};
