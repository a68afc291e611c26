import { useState, type ReactElement } from "react";
import { View, type DimensionValue } from "react-native";

import { useRuntime } from "@/lib/runtime/use-runtime";

import Bitmap from "./Bitmap";
import Icon, { type IconName } from "./Icon";

/** One of the catalog's pictures, or an icon where there is none or it fails. */
export default function Picture({
  url,
  width = "100%",
  height = "100%",
  fit = "contain",
  placeholder = "image-off-outline",
  onSettled,
}: {
  url: string | null | undefined;
  width?: DimensionValue;
  height?: DimensionValue;
  fit?: "contain" | "cover";
  placeholder?: IconName;
  /** Called once a picture is drawn or has failed; never when there is no `url`. */
  onSettled?(): void;
}): ReactElement {
  const { demo } = useRuntime();
  const [failedUrl, setFailedUrl] = useState<string>();
  if (!url || url === failedUrl) {
    return (
      <View className="items-center justify-center" style={{ width, height }}>
        <Icon name={placeholder} tone="muted" />
      </View>
    );
  }
  return (
    <Bitmap
      source={demo ? demo.media(url) : url}
      width={width}
      height={height}
      fit={fit}
      onDisplay={onSettled}
      onError={() => {
        setFailedUrl(url);
        onSettled?.();
      }}
    />
  );
}
