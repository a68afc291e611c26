import type { ReactElement } from "react";

import { FlexWidget } from "react-native-android-widget";

import { STORE_LINK } from "@companion/core/glance/names";
import type { StillFace } from "@companion/core/glance/still-face";
import { colors } from "@companion/ui/colors";

import AndroidWidgetRow from "./AndroidWidgetRow";

/** From this height in dp there is room for the footer, and for larger text. */
const ROOMY = 160;

/** Drawn to a picture by the library, which takes its own components and no hooks. */
export default function AndroidStoreWidget({
  face: { title, detail, offers, footer },
  height,
}: {
  face: StillFace;
  height: number;
}): ReactElement {
  const isRoomy = height >= ROOMY;
  const heading =
    offers.length > 0
      ? [{ name: title, price: detail }]
      : [{ name: title }, { name: detail, tone: "muted" as const }];
  const spoken = offers.map(({ name, price }) => `${name}, ${price}`);
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: STORE_LINK }}
      accessibilityLabel={[title, detail, ...spoken].join(". ")}
      style={{
        width: "match_parent",
        height: "match_parent",
        paddingHorizontal: 16,
        paddingVertical: isRoomy ? 12 : 6,
        backgroundColor: colors.background,
      }}
    >
      {heading.map((row) => (
        <AndroidWidgetRow
          key={row.name}
          tone="accent-ink"
          {...row}
          scales={isRoomy}
        />
      ))}
      {offers.slice(0, 4).map((offer) => (
        <AndroidWidgetRow key={offer.name} {...offer} scales={isRoomy} />
      ))}
      {isRoomy && footer ? (
        <AndroidWidgetRow name={footer} tone="muted" scales />
      ) : null}
    </FlexWidget>
  );
}
