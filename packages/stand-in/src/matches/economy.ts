import { uuidOf, type Random } from "../random";
import type { Seat } from "./lobby";

export interface Economy {
  loadoutValue: number;
  weapon: string;
  armor: string;
  remaining: number;
  spent: number;
}

/** Riot sends weapon and armor ids in upper case. */
export const weaponId = (name: string): string =>
  uuidOf(`weapon/${name}`).toUpperCase();

const ARMOR = uuidOf("armor").toUpperCase();

/** Dearest first. A price covers the weapon, armor and abilities. */
const BUYS = [
  { price: 4500, names: "Vandal Vandal Vandal Phantom Phantom Operator" },
  { price: 2900, names: "Spectre Bulldog Marshal Guardian Judge" },
  { price: 700, names: "Ghost Sheriff Classic Frenzy" },
].map(({ price, names }) => ({ price, ids: names.split(" ").map(weaponId) }));

export const RIFLES = BUYS[0]?.ids ?? [];

/** Buys the best that the player can pay for. */
export function buy(random: Random, seat: Seat): Economy {
  const choice = BUYS.find(({ price }) => price <= seat.credits);
  const spent = choice ? choice.price - 50 * random.int(0, 6) : 0;
  seat.credits -= spent;
  seat.weapon = choice ? random.pick(choice.ids) : weaponId("Classic");
  return {
    loadoutValue: spent,
    weapon: seat.weapon,
    armor: spent > 1000 ? ARMOR : "",
    remaining: seat.credits,
    spent,
  };
}

/** A survivor's kept loadout is paid back as credits. */
export function pay(seat: Seat, won: boolean, kept: number): void {
  seat.credits = Math.min(9000, seat.credits + (won ? 3400 : 2400) + kept);
}
