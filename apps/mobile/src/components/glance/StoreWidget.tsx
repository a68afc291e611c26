import type { ReactElement } from "react";

import {
  AccessoryWidgetBackground,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  background,
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  minimumScaleFactor,
  monospacedDigit,
  multilineTextAlignment,
  padding,
  progressViewStyle,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import type { WidgetEnvironment } from "expo-widgets";

import type { Glance } from "@companion/core/glance/glance";
import type { Look } from "@/lib/glance/look";

/**
 * The iOS widget in all its sizes. The directive turns this function into text
 * that the widget's own process runs, where only its arguments and the names of
 * @expo/ui exist. Spreading is compiled to helpers that are not there either.
 */
function StoreWidget(
  props: { glance?: Glance; look?: Look },
  environment: WidgetEnvironment,
): ReactElement {
  "widget";
  const family = environment.widgetFamily;
  const look = props.look;
  const glance = props.glance?.version === 1 ? props.glance : undefined;
  // Entries are drawn ahead of their dates, and previews long after them.
  const now = Math.max(environment.date.getTime(), Date.now());
  const saved = glance?.store?.offers ? glance.store : undefined;
  const store = saved && saved.resetsAt > now ? saved : undefined;
  const day = store && {
    lower: new Date(store.resetsAt - 24 * 60 * 60 * 1000),
    upper: new Date(store.resetsAt),
  };
  const message = saved ? "A new store is waiting" : "Open the app";
  const link = look ? [widgetURL(look.link)] : [];
  const onLockScreen = link.concat(containerBackground("clear", "widget"));
  const bag = <Image systemName="bag" size={13} />;

  if (family === "accessoryInline") {
    return (
      <HStack modifiers={onLockScreen}>
        {bag}
        {day ? <Text timerInterval={day} /> : <Text>{message}</Text>}
      </HStack>
    );
  }

  if (family === "accessoryCircular") {
    const ring = [progressViewStyle("circular")];
    const words = [font({ size: 12 }), multilineTextAlignment("center")];
    return (
      <ZStack modifiers={onLockScreen}>
        <AccessoryWidgetBackground />
        {day ? (
          <ProgressView timerInterval={day} modifiers={ring} />
        ) : (
          <Text modifiers={words}>{saved ? "New store" : message}</Text>
        )}
      </ZStack>
    );
  }

  const heading = [
    font({ textStyle: "headline" }),
    monospacedDigit(),
    minimumScaleFactor(0.7),
  ];
  const title = day ? (
    <Text timerInterval={day} modifiers={heading} />
  ) : (
    <Text modifiers={heading}>{message}</Text>
  );

  if (family === "accessoryRectangular") {
    const small = [font({ textStyle: "caption2" }), minimumScaleFactor(0.7)];
    return (
      <VStack alignment="leading" spacing={0} modifiers={onLockScreen}>
        {title}
        <Text modifiers={small}>
          {store?.offers.map((offer) => offer.name).join(", ")}
        </Text>
      </VStack>
    );
  }

  const muted = foregroundStyle(look?.muted ?? "gray");
  const accent = foregroundStyle(look?.accent ?? "gray");
  const ground = look?.background ?? "black";
  const line = [
    font({ textStyle: family === "systemSmall" ? "caption" : "footnote" }),
    lineLimit(1),
    minimumScaleFactor(0.7),
  ];
  const label = (text: string): ReactElement => (
    <Text modifiers={line.concat(accent)}>{text}</Text>
  );
  const row = (name: string, figure: string): ReactElement => (
    <HStack>
      <Text modifiers={line}>{name}</Text>
      <Spacer />
      <Text modifiers={line.concat(muted, layoutPriority(1))}>{figure}</Text>
    </HStack>
  );

  const rows = (store?.offers ?? [])
    .slice(0, 4)
    .map((offer) =>
      row(offer.name, family === "systemSmall" ? "" : offer.price),
    );
  if (family === "systemLarge" && glance) {
    const market = glance.market;
    if (market && market.endsAt > now) {
      rows.push(<Spacer />, label("Night Market"));
      market.deals.slice(0, 6).forEach((deal) => {
        rows.push(row(deal.name, (deal.discount + "  " + deal.price).trim()));
      });
    }
    rows.push(<Spacer />);
    if (glance.rank) rows.push(row(glance.rank.name, glance.rank.detail));
    if (glance.streak && glance.streak.endsAt > now)
      rows.push(row("Streak", glance.streak.days));
  }

  // Before iOS 17, the system adds no margins and draws no container.
  const box = environment.widgetContentMargins
    ? [containerBackground(ground, "widget")]
    : [padding({ all: 14 }), background(ground)];
  const fill = [
    foregroundStyle(look?.ink ?? "white"),
    frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: "topLeading" }),
  ];
  return (
    <VStack alignment="leading" spacing={3} modifiers={fill.concat(box, link)}>
      {label(store ? "Next store in" : "Daily store")}
      {title}
      {rows}
    </VStack>
  );
}

// Apart from the function: in a debug build, one declared in its export throws at import.
export default StoreWidget;
