import { useState, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Animated, Platform, View } from "react-native";

import { revealCard } from "@companion/sync/market/face-down";
import { colors } from "@companion/ui/colors";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import Wash from "@/components/Wash";
import { useAccount } from "@/lib/accounts/use-account";
import { showFailure } from "@/lib/messages/messages";
import { useSync } from "@/lib/runtime/use-runtime";

const HALF_TURN = 160;

/** Shows a card's back in place of `children` until a tap turns it over. */
export default function FlipCard({
  offerId,
  position,
  isFaceDown,
  children,
}: {
  offerId: string;
  position: number;
  isFaceDown: boolean;
  children: ReactNode;
}): ReactElement {
  const sync = useSync();
  const { id: accountId } = useAccount();
  const [width] = useState(() => new Animated.Value(1));
  const [isTurned, setIsTurned] = useState(false);

  const turnTo = (toValue: number): Promise<unknown> =>
    new Promise((done) =>
      Animated.timing(width, {
        toValue,
        duration: HALF_TURN,
        useNativeDriver: Platform.OS !== "web",
      }).start(done),
    );
  const reveal = async (): Promise<void> => {
    const animates = !(await AccessibilityInfo.isReduceMotionEnabled());
    if (animates) await turnTo(0.01);
    setIsTurned(true);
    if (animates) void turnTo(1);
    await revealCard(sync, accountId, offerId);
  };

  return (
    <Animated.View style={{ flexGrow: 1, transform: [{ scaleX: width }] }}>
      {isFaceDown && !isTurned ? (
        <Touchable
          aria-label={`Tap to reveal card ${position}`}
          onPress={() => void reveal().catch(showFailure)}
          className="border-outline grow border"
        >
          <Wash color={colors["accent-wash"]} />
          <View className="min-h-52 grow items-center justify-center gap-2 px-2">
            <Icon name="weather-night" tone="accent-ink" size={40} />
            <Text size="small" tone="muted" className="text-center">
              Tap to reveal
            </Text>
          </View>
        </Touchable>
      ) : (
        children
      )}
    </Animated.View>
  );
}
