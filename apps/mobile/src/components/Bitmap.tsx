import type { ReactElement } from "react";
import type { DimensionValue } from "react-native";

import { Image } from "expo-image";

export interface BitmapProps {
  source: string;
  width: DimensionValue;
  height: DimensionValue;
  fit: "contain" | "cover";
  onDisplay?(): void;
  onError(): void;
}

/** A decorative image from an address, kept on disk once it has loaded. */
export default function Bitmap({
  source,
  width,
  height,
  fit,
  ...events
}: BitmapProps): ReactElement {
  return (
    <Image
      source={source}
      recyclingKey={source}
      contentFit={fit}
      cachePolicy="memory-disk"
      accessibilityLabel=""
      style={{ width, height }}
      {...events}
    />
  );
}
