import { accountName, stoppedAt, type Account } from "../account";
import { itemOf } from "../catalog/item";
import { formatDiscount, formatVP, plural } from "../format";
import { liveMarket } from "../market/market";
import { rotationNumber } from "../store/rotation";
import { DAY, formatTimeLeft, HOUR } from "../time";
import {
  skinsOnOffer,
  type NamedStorefront,
  type OfferPlace,
  type SkinOffer,
} from "../wishlist/on-offer";
import type { Wish } from "../wishlist/wish";
import type { Draft } from "./alert";
import type { AlertSettings } from "./settings";
import { dailyTime } from "./timing";

export interface AlertFacts {
  account: Account;
  /** With several accounts, each alert says whose it is. */
  namesAccount: boolean;
  store: NamedStorefront | null;
  wishes: Wish[];
  ownedIds: string[];
  settings: AlertSettings;
  now: number;
}

type Content = Omit<Draft, "accountId">;

const PLACES: Record<OfferPlace, { name: string; lastCall: number }> = {
  store: { name: "your store", lastCall: 2 * HOUR },
  market: { name: "your Night Market", lastCall: DAY },
  bundle: { name: "a featured bundle", lastCall: DAY },
};

/** A last call this soon after the first alert would only repeat it. */
const SHORTEST_GAP = HOUR;

function offerAlerts(
  offer: SkinOffer,
  wish: Wish,
  store: NamedStorefront,
  now: number,
): Content[] {
  const { skinId, place, costVP, discountPct, endsAt } = offer;
  const name = store.items[offer.offerId]?.name ?? "A wished skin";
  const price =
    formatVP(costVP) + (discountPct ? ` (${formatDiscount(discountPct)})` : "");
  const period = place === "store" ? rotationNumber(endsAt) : place;
  const link = `/skin/${skinId}`;
  const { name: where, lastCall } = PLACES[place];
  const lastCallAt = endsAt - lastCall;
  return [
    {
      kind: "wish",
      topic: `wish/${period}/${skinId}`,
      title: `${name} is in ${where}`,
      body: `${price} · ${formatTimeLeft(endsAt - now)} left`,
      link,
      at: now,
      endsAt,
      // It was wished for with the offer already on the player's screen.
      isQuiet: store.fetchedAt <= wish.addedAt && wish.addedAt <= now,
    },
    {
      kind: "lastCall",
      topic: `last-call/${period}/${skinId}`,
      title: `Last call for ${name}`,
      body: `${price} in ${where} · ${formatTimeLeft(endsAt - Math.max(lastCallAt, now))} left`,
      link,
      at: lastCallAt,
      makeBy: lastCallAt - SHORTEST_GAP,
      endsAt,
      isQuiet: false,
    },
  ];
}

function wishAlerts(
  store: NamedStorefront,
  { wishes, ownedIds, now }: AlertFacts,
): Content[] {
  return skinsOnOffer(store, now).flatMap((offer) => {
    const wish = wishes.find(({ skinLevelId }) => skinLevelId === offer.skinId);
    return wish && !ownedIds.includes(offer.skinId)
      ? offerAlerts(offer, wish, store, now)
      : [];
  });
}

function dailyAlert(
  { offers, items, resetsAt }: NamedStorefront,
  { settings, now }: AlertFacts,
): Content[] {
  if (resetsAt <= now || offers.length === 0) return [];
  const at = dailyTime(resetsAt, settings.dailyMinute);
  const names = offers.map((offer) => itemOf(items, offer.skinLevelId).name);
  return [
    {
      kind: "daily",
      topic: `daily/${rotationNumber(resetsAt)}`,
      title: "Your new store",
      body: names.join(", "),
      link: "/",
      at,
      endsAt: resetsAt,
      // By then the plain reminder has made the sound.
      isQuiet: at <= now,
    },
  ];
}

/** It names no skin or price, since the cards may be face down. */
function marketAlert(store: NamedStorefront, { now }: AlertFacts): Content[] {
  const market = liveMarket(store.nightMarket, now);
  if (!market || market.items.length === 0) return [];
  return [
    {
      kind: "market",
      topic: "market",
      title: "Your Night Market is open",
      body: `${plural(market.items.length, "discounted skin")} · ${formatTimeLeft(market.endsAt - now)} left`,
      link: "/night-market",
      at: now,
      endsAt: market.endsAt,
      isQuiet: false,
    },
  ];
}

function signInAlert({ account, now }: AlertFacts): Content[] {
  const since = stoppedAt(account);
  if (since === null) return [];
  return [
    {
      kind: "signIn",
      topic: `sign-in/${since}`,
      title: "Sign in again: alerts have stopped",
      body: "This sign-in has ended, so the store cannot be checked",
      link: "/",
      at: now,
      endsAt: since + 365 * DAY,
      isQuiet: false,
    },
  ];
}

/** Every alert that an account's saved data calls for, most urgent first. */
export function draftAlerts(facts: AlertFacts): Draft[] {
  const { account, namesAccount, store, settings } = facts;
  const ofStore = store
    ? [wishAlerts, marketAlert, dailyAlert].flatMap((of) => of(store, facts))
    : [];
  return [...ofStore, ...signInAlert(facts)]
    .filter(({ kind }) => settings[kind])
    .map((content) => ({
      ...content,
      accountId: account.id,
      body: content.body + (namesAccount ? `\n${accountName(account)}` : ""),
    }));
}
