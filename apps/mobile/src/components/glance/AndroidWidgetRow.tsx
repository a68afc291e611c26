import type { ReactElement } from "react";

import { FlexWidget, TextWidget } from "react-native-android-widget";

import { colors, type Tone } from "@companion/ui/colors";

/** Rows share the widget's height equally. */
export default function AndroidWidgetRow({
  name,
  price = "",
  tone = "ink",
  scales,
}: {
  name: string;
  price?: string;
  tone?: Tone;
  /** Whether the text follows the phone's font size. */
  scales: boolean;
}): ReactElement {
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        height: 0,
        flex: 1,
        flexDirection: "row",
        alignItems: "center",
      }}
    >
      <FlexWidget style={{ width: 0, flex: 1 }}>
        <TextWidget
          text={name}
          maxLines={1}
          truncate="END"
          allowFontScaling={scales}
          style={{ fontSize: 14, color: colors[tone] }}
        />
      </FlexWidget>
      <TextWidget
        text={price}
        maxLines={1}
        allowFontScaling={scales}
        style={{ fontSize: 13, color: colors.muted, marginLeft: 8 }}
      />
    </FlexWidget>
  );
}
