import type { ReactElement } from "react";
import { View } from "react-native";

import type { BitmapProps } from "./Bitmap";

const FILL = { position: "absolute", width: "100%", height: "100%" } as const;

/** The library's web image renders several times for each address, which slows every list. */
export default function Bitmap({
  source,
  width,
  height,
  fit,
  onDisplay,
  onError,
}: BitmapProps): ReactElement {
  return (
    <View style={{ width, height }}>
      <img
        // A reused row would show its old picture until the new one has loaded.
        key={source}
        src={source}
        alt=""
        draggable={false}
        style={{ ...FILL, objectFit: fit }}
        onLoad={onDisplay}
        onError={onError}
      />
    </View>
  );
}
