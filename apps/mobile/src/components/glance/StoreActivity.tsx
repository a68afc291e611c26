import type { ReactElement } from "react";

import { HStack, Image, Spacer, Text, VStack } from "@expo/ui/swift-ui";
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
} from "@expo/ui/swift-ui/modifiers";
import type { LiveActivityEnvironment, LiveActivityLayout } from "expo-widgets";

import type { GlanceStore } from "@companion/core/glance/glance";
import type { Look } from "@/lib/glance/look";

/** The live activity and its Dynamic Island. It runs as text, like `StoreWidget`. */
function StoreActivity(
  props: { store?: GlanceStore; look?: Look },
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  "widget";
  const look = props.look;
  const saved = props.store?.offers ? props.store : undefined;
  // iOS draws it again at its stale date, the reset, without the app running.
  const store =
    saved && !environment.isStale && saved.resetsAt > Date.now()
      ? saved
      : undefined;
  const message = saved ? "A new store is waiting" : "Open the app";

  const ink = foregroundStyle(look?.ink ?? "white");
  const muted = foregroundStyle(look?.muted ?? "gray");
  const line = [font({ textStyle: "footnote" }), lineLimit(1)];
  const bag = <Image systemName="bag" size={16} color={look?.accent} />;
  // A timer takes all the width that it is offered.
  const timer = (width: number): ReactElement | undefined =>
    store && (
      <Text
        timerInterval={{
          lower: new Date(store.resetsAt - 24 * 60 * 60 * 1000),
          upper: new Date(store.resetsAt),
        }}
        modifiers={[
          monospacedDigit(),
          minimumScaleFactor(0.6),
          multilineTextAlignment("trailing"),
          frame({ width: width, alignment: "trailing" }),
        ]}
      />
    );
  const rows = (store?.offers ?? []).map((offer) => (
    <HStack key={offer.name}>
      <Text modifiers={line}>{offer.name}</Text>
      <Spacer />
      <Text modifiers={line.concat(muted, layoutPriority(1))}>
        {offer.price}
      </Text>
    </HStack>
  ));
  const tint = activityBackgroundTint(look?.background ?? "black");

  return {
    banner: (
      <VStack spacing={4} modifiers={[ink, padding({ all: 14 }), tint]}>
        <HStack modifiers={[font({ textStyle: "headline" })]}>
          {bag}
          <Text>{store ? "Next store in" : message}</Text>
          <Spacer />
          {timer(96)}
        </HStack>
        {rows}
      </VStack>
    ),
    bannerSmall: (
      <HStack modifiers={[ink, padding({ all: 8 }), tint]}>
        {bag}
        {timer(80) ?? <Text>{message}</Text>}
      </HStack>
    ),
    compactLeading: bag,
    compactTrailing: timer(56) ?? <Text>{saved ? "New" : "Open"}</Text>,
    minimal: bag,
    expandedLeading: bag,
    expandedTrailing: timer(80),
    expandedBottom: (
      <VStack spacing={2} modifiers={[ink, padding({ horizontal: 8 })]}>
        {store ? rows : <Text>{message}</Text>}
      </VStack>
    ),
  };
}

// Apart from the function: in a debug build, one declared in its export throws at import.
export default StoreActivity;
