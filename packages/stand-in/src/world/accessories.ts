import { uuidOf } from "../random";
import { themeAt, type Theme } from "./skins";

export const ACCESSORY_KINDS = ["card", "buddy", "spray", "title"] as const;

export type AccessoryKind = (typeof ACCESSORY_KINDS)[number];

export interface WorldAccessory {
  /** The id under which it is sold: for a buddy, that of its level. */
  id: string;
  kind: AccessoryKind;
  theme: Theme;
}

/** The themes that have accessories and a bundle. */
export const ACCESSORY_THEMES = Array.from({ length: 70 }, (_, index) =>
  themeAt(index),
);

export function accessoryOf(theme: Theme, kind: AccessoryKind): WorldAccessory {
  return { id: uuidOf(`${kind}/${theme.index}`), kind, theme };
}

export function bundleIdOf(theme: Theme): string {
  return uuidOf(`bundle/${theme.index}`);
}
