import * as v from "valibot";

import { LANGUAGE_CODES } from "./catalog/language";

export const SettingsSchema = v.object({
  /** The language of item names. Null follows the phone. */
  language: v.nullable(v.picklist(LANGUAGE_CODES)),
  /** Keeps Night Market cards face down until tapped or flipped in the game. */
  hideMarketCards: v.boolean(),
});

export type Settings = v.InferOutput<typeof SettingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  hideMarketCards: false,
};
