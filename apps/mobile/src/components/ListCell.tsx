import type { ReactElement, Ref } from "react";
import { View, type ViewProps } from "react-native";

import { useFlashListContext } from "@shopify/flash-list";

/** A row's size can arrive after the list has shrunk past it, and FlashList throws on that. */
export default function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number; ref?: Ref<View> }): ReactElement {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={(event) => {
        if (list?.getRef()?.getLayout(index)) onLayout?.(event);
      }}
    />
  );
}
