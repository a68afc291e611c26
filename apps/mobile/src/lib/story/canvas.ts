import { createContext, use } from "react";
import type { TextStyle, ViewStyle } from "react-native";

export const STORY_PIXELS = { width: 1080, height: 1920 };

/** Stories are laid out on this grid, and then drawn at any width. */
export const STORY_GRID = { width: 360, height: 640 };

interface Canvas {
  /** Points per step of the grid. */
  unit: number;
  /** Delays the capture until the function that it returns is called. */
  hold?(): () => void;
}

export const CanvasContext = createContext<Canvas>({ unit: 1 });

const LENGTH =
  /^(width|height|top|left|right|bottom|gap|fontSize|lineHeight|letterSpacing|(padding|margin).*|border.*Width)$/;

/**
 * Turns a style's lengths from grid steps into points. A scale transform would
 * be simpler, but it enlarges text and pictures after they are rasterised.
 */
export function useCanvasStyle<Style extends ViewStyle | TextStyle>(
  style: Style,
): Style {
  const { unit } = use(CanvasContext);
  return Object.fromEntries(
    Object.entries(style).map(([name, value]) => [
      name,
      typeof value === "number" && LENGTH.test(name) ? value * unit : value,
    ]),
  ) as Style;
}
