import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import Touchable from "@/components/Touchable";
import Wash from "@/components/Wash";
import { phoneLabel } from "@/lib/access/phone-label";

/** A row of the match list, which opens its match. */
export default function CardFrame({
  matchId,
  spokenLabel,
  wash,
  leading,
  children,
}: {
  matchId: string;
  spokenLabel: string;
  wash?: string;
  leading: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Touchable
      testID="match-row"
      aria-label={phoneLabel(spokenLabel)}
      onPress={() => router.push(`/match/${matchId}`)}
      className="border-border bg-card mb-2 flex-row items-center gap-3 border px-3 py-2.5"
    >
      {wash && <Wash color={wash} sideways />}
      <View className="bg-raised size-11 items-center justify-center overflow-hidden rounded-full">
        {leading}
      </View>
      <View className="flex-1">{children}</View>
    </Touchable>
  );
}
