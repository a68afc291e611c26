import { useRef, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";

import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";

import Icon from "@/components/Icon";

const FAR_ENOUGH = 100;

const renderBin = (): ReactElement => (
  <View className="bg-loss-wash flex-1 items-end justify-center pr-5">
    <Icon name="trash-can-outline" tone="loss" />
  </View>
);

export default function SwipeToRemove({
  onRemove,
  children,
}: {
  /** Resolves with whether it was removed. If not, the row slides back. */
  onRemove(): Promise<boolean>;
  /** A browser ends a swipe with a click, which the row must then ignore. */
  children(isSwiping: boolean): ReactNode;
}): ReactElement {
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiping, setIsSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={FAR_ENOUGH}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={async () => {
        if (!(await onRemove())) swipeable.current?.close();
      }}
    >
      {children(isSwiping)}
    </Swipeable>
  );
}
