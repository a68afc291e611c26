import assert from "node:assert/strict";
import { test } from "node:test";

import { rotationNumber } from "@companion/core/store/rotation";
import { DAY, HOUR, MINUTE } from "@companion/core/time";
import { parseStorefront } from "@companion/riot/store/storefront";
import { Random } from "@companion/stand-in/random";
import {
  ownedSkinsOf,
  storefrontOf,
} from "@companion/stand-in/store/storefront";
import { skinsOf } from "@companion/stand-in/world/skins";

import { readAccounts } from "../accounts/accounts";
import { AlertPhone } from "../demo/alert-phone";
import { wishlistRecord } from "../wishlist/wishlist";
import { checkAlerts, checkInBackground } from "./check-alerts";

const SEED = Number(process.env.YEAR_SEED ?? 1);
const PLACES = {
  store: "your store",
  market: "your Night Market",
  bundle: "a featured bundle",
};

/** Each wished offer in a reply, as "account, link, place, end". */
function wishedOffers(standIn, player, wished) {
  const now = standIn.now();
  const reply = JSON.stringify(storefrontOf(standIn, player, now));
  const { offers, resetsAt, nightMarket, bundles } = parseStorefront(
    reply,
    now,
  );
  return [
    ...offers.map((o) => [o.skinLevelId, "store", resetsAt]),
    ...(nightMarket?.items ?? []).map((o) => [
      o.skinLevelId,
      "market",
      nightMarket.endsAt,
    ]),
    ...bundles.flatMap((b) =>
      b.items.map((i) => [i.itemId, "bundle", b.endsAt]),
    ),
  ]
    .filter(([id]) => wished.has(id))
    .map(([id, place, endsAt]) => ({
      what: `${player.puuid} /skin/${id} ${PLACES[place]}`,
      period: rotationNumber(endsAt),
    }));
}

test("a year of five accounts on a bad phone misses nothing, repeats nothing and signs no one out", async (t) => {
  const user = await AlertPhone.create(5, SEED);
  const { phone } = user;
  const { standIn, notifier, storage, secrets } = phone;
  const random = new Random(`year/${SEED}`);
  const oneIn = (n) => random.chance(1 / n);

  const wishes = new Map();
  for (const player of standIn.players) {
    const owned = new Set(ownedSkinsOf(standIn, player));
    const skins = skinsOf(standIn).filter((skin) => !owned.has(skin));
    const ids = random.sample(skins, 80).map(({ id }) => id);
    wishes.set(player, new Set(ids));
    await phone.sync.records.write(
      wishlistRecord(player.puuid),
      ids.map((skinLevelId) => ({ skinLevelId, addedAt: 0 })),
    );
  }

  // What the player saw, by title and link, against what Riot was offering.
  const announced = new Map();
  const offered = new Map();
  let read = 0;
  const tally = () => {
    for (const [player, wished] of wishes)
      for (const { what, period } of wishedOffers(standIn, player, wished))
        offered.set(what, period);
    for (const { kind, accountId, link, title } of notifier.shown.slice(read)) {
      if (kind !== "wish") continue;
      const what = `${accountId} ${link} ${title.split(" is in ")[1]}`;
      assert.ok(offered.has(what), `${title} was never on offer`);
      const key = `${what} ${offered.get(what)}`;
      announced.set(key, (announced.get(key) ?? 0) + 1);
    }
    read = notifier.shown.length;
  };

  const answered = new Set();
  standIn.intercept(/storefront/, async ({ url }, usual) => {
    if (oneIn(12)) return { status: random.pick([429, 500, 503]), body: "" };
    const answer = await usual();
    if (answer.status === 200) answered.add(url.pathname.split("/").at(-1));
    return answer;
  });

  const owed = new Set();
  const counts = { runs: 0, kills: 0 };
  for (let day = 0; day < 365; day++) {
    standIn.passReset();
    if (oneIn(10))
      phone.clockError = random.pick([
        0,
        0,
        -5 * HOUR,
        3 * HOUR,
        -2 * DAY,
        400 * DAY,
      ]);
    for (let slot = 0; slot < 4; slot++) {
      if (slot > 0) user.pass(random.pick([20 * MINUTE, 3 * HOUR, 7 * HOUR]));
      if (oneIn(3)) continue;
      const fault =
        oneIn(5) && random.pick(["offline", "rate-limited", "maintenance"]);
      if (fault) standIn.setFault(fault, true);
      secrets.isLocked = oneIn(10);
      let stepsLeft = oneIn(4) ? random.int(0, 60) : Infinity;
      const step = () => {
        if (stepsLeft-- <= 0) throw new Error("Killed.");
      };
      storage.beforeWrite = secrets.beforeWrite = step;
      notifier.beforeCall = () => (step(), user.showDue());

      answered.clear();
      const sync = await phone.restart();
      await Promise.all([
        checkInBackground(sync),
        oneIn(4) && checkAlerts(sync),
      ]);
      counts.runs++;
      if (stepsLeft < 0) counts.kills++;
      // A successful check: Riot sent this account's store, and the run lived on.
      for (const [player, wished] of wishes) {
        if (stepsLeft < 0 || !answered.has(player.puuid)) continue;
        for (const { what, period } of wishedOffers(standIn, player, wished))
          owed.add(`${what} ${period}`);
      }
      if (fault) standIn.setFault(fault, false);
      user.showDue();
      notifier.tray.clear();
      tally();
      standIn.requests.length = 0;
    }
  }

  t.diagnostic(
    `${counts.runs} runs, ${counts.kills} killed, ${owed.size} alerts owed, ${notifier.shown.length} notifications`,
  );
  assert.ok(owed.size > 200 && counts.kills > 50);
  assert.deepEqual(
    [...owed].filter((key) => !announced.has(key)),
    [],
  );
  assert.deepEqual(
    [...announced].filter(([, times]) => times > 1),
    [],
  );
  const ids = notifier.shown.map(({ id }) => id);
  assert.deepEqual(
    ids.filter((id, index) => ids.indexOf(id) !== index),
    [],
  );
  assert.deepEqual(user.shown("signIn"), []);
  for (const { signedOutAt } of await readAccounts(phone.sync))
    assert.equal(signedOutAt, null);
});
