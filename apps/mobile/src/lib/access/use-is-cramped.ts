import { useWindowDimensions } from "react-native";

/** True when the text is so large for the screen that things abreast must stack. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return Math.min(width, 640) / fontScale < 270;
}
