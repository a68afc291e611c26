import { DAY, HOUR } from "../time";
import { GLANCE_VERSION, type Glance } from "./glance";

export const SAMPLE_RESET = Date.UTC(2027, 0, 7);
export const SAMPLE_NOW = SAMPLE_RESET - 5.5 * HOUR;

/** A payload with every field, for tests. */
export const SAMPLE_GLANCE: Required<Glance> = {
  version: GLANCE_VERSION,
  store: {
    resetsAt: SAMPLE_RESET,
    offers: [
      { name: "Ember Rifle", price: "1,775 VP" },
      { name: "Tide Pistol", price: "875 VP" },
      { name: "Quartz Blade", price: "3,550 VP" },
      { name: "Moss Sniper", price: "1,275 VP" },
    ],
  },
  market: {
    endsAt: SAMPLE_RESET + 3 * DAY,
    deals: [
      {
        name: "Dusk Shotgun",
        price: "517 VP",
        basePrice: "875",
        discount: "−41%",
      },
    ],
  },
  rank: { name: "Gold 2", detail: "48 RR" },
  streak: { endsAt: SAMPLE_RESET + DAY, days: "12 days" },
};
