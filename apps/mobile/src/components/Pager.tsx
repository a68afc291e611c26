import { useRef, type ReactElement } from "react";
import { View } from "react-native";

import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Carousel, type CarouselRef } from "react-native-reanimated-carousel";

import IconButton from "@/components/IconButton";
import Text from "@/components/Text";
import { useAnnouncement } from "@/lib/access/use-announcement";

export const PAGER_BAR_HEIGHT = 44;

/** A carousel, with buttons below it for those who cannot swipe. */
export default function Pager<Item>({
  noun,
  items,
  index,
  onChange,
  height,
  itemWidth,
  onSwipe,
  children,
}: {
  /** What one item is called, as in "Next card". */
  noun: string;
  items: Item[];
  /** The item in front. The carousel opens there, and reports each move. */
  index: number;
  onChange(index: number): void;
  height: number;
  itemWidth: number;
  onSwipe?(): void;
  children(item: Item, index: number): ReactElement;
}): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  const place = `${index + 1} of ${items.length}`;
  const live = useAnnouncement(place);
  const move = (step: number): void => {
    const next = Math.min(Math.max(index + step, 0), items.length - 1);
    carousel.current?.scrollTo({ index: next, animated: true });
    onChange(next);
  };
  return (
    <View>
      <GestureHandlerRootView style={{ height }}>
        <Carousel
          ref={carousel}
          data={items}
          defaultIndex={index}
          loop={false}
          itemSize={itemWidth}
          renderWindowSize={9}
          style={{ height, width: "100%" }}
          onScrollStart={onSwipe}
          onSnapToItem={onChange}
          onConfigurePanGesture={(pan) => {
            // A drag up or down is left to the screen.
            pan.activeOffsetX([-10, 10]).config.touchAction = "pan-y";
          }}
          renderItem={(info) => children(info.item, info.index)}
        />
      </GestureHandlerRootView>
      <View className="flex-row items-center justify-center gap-2">
        <IconButton
          icon="chevron-left"
          label={`Previous ${noun}`}
          tone={index > 0 ? "ink" : "muted"}
          onPress={() => move(-1)}
        />
        <Text size="small" tone="muted" {...live}>
          {place}
        </Text>
        <IconButton
          icon="chevron-right"
          label={`Next ${noun}`}
          tone={index < items.length - 1 ? "ink" : "muted"}
          onPress={() => move(1)}
        />
      </View>
    </View>
  );
}
