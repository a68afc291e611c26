/** The app's whole palette. Tailwind's classes are generated from it. */
export const colors = {
  background: "#131013",
  card: "#1c1a1d",
  raised: "#29262a",
  border: "#282828",
  outline: "#4e4c4f",
  ink: "#f6f3f7",
  muted: "#9a979c",
  accent: "#6d28d9",
  "accent-ink": "#a78bfa",
  "accent-wash": "#2b1a45",
  win: "#4ade80",
  "win-wash": "#1b3325",
  loss: "#f87171",
  "loss-wash": "#3d2023",
  warning: "#fbbf24",
} as const;

export type ColorName = keyof typeof colors;

/** Colours that are readable as text on the background and on a card. */
export type Tone = Extract<
  ColorName,
  "ink" | "muted" | "accent-ink" | "win" | "loss" | "warning"
>;

/** Each skin tier's text colour and the wash behind its art, lowest first. */
export const tierColors = [
  { ink: "#7ab4ea", wash: "#222e3d" },
  { ink: "#3cc9b6", wash: "#1a312f" },
  { ink: "#ec82b1", wash: "#3a2230" },
  { ink: "#f5a672", wash: "#3d2a21" },
  { ink: "#fad663", wash: "#363020" },
] as const;

export function tierColor(rank: number | undefined): {
  ink: string;
  wash: string;
} {
  return tierColors[rank ?? -1] ?? { ink: colors.muted, wash: colors.card };
}
