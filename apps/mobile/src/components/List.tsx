import type { ReactElement, Ref } from "react";

import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from "@shopify/flash-list";

import ListCell from "./ListCell";

const GUTTERS = { paddingHorizontal: 20, paddingBottom: 16 };
// A new first row belongs in view at the top, not pushed above it.
const UNPINNED = { disabled: true };

/** A screen's long list, which draws only the rows in view. */
export default function List<Row>(
  props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> },
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      contentContainerStyle={GUTTERS}
      maintainVisibleContentPosition={UNPINNED}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
