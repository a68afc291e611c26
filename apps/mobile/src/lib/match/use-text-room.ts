import { useWindowDimensions } from "react-native";

/** Tables size their columns by `scale`, and show fewer when `isTight`. */
export function useTextRoom(): { scale: number; isTight: boolean } {
  const { width, fontScale } = useWindowDimensions();
  return { scale: fontScale, isTight: width / fontScale < 370 };
}
