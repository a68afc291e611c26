import { colors } from "@companion/ui/colors";

/** The ground behind a result of each tone. */
export const TONE_WASHES = {
  win: colors["win-wash"],
  loss: colors["loss-wash"],
  muted: colors.raised,
};
