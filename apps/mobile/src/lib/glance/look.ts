import { STORE_LINK } from "@companion/core/glance/names";
import { colors } from "@companion/ui/colors";

/** An iOS layout can import nothing, so these reach it as a prop. */
export const LOOK = {
  background: colors.background,
  ink: colors.ink,
  muted: colors.muted,
  accent: colors["accent-ink"],
  link: STORE_LINK,
};

export type Look = typeof LOOK;
