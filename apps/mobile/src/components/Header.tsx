import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import IconButton from "./IconButton";
import Text from "./Text";

/** A screen opened from a link has nothing beneath it, so back leads home. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace("/");
}

export default function Header({
  title,
  hasBack,
  actions,
}: {
  title: string;
  hasBack: boolean;
  actions?: ReactNode;
}): ReactElement {
  return (
    <View
      className={`min-h-13 flex-row items-center py-1 pr-2.5 ${hasBack ? "pl-1.5" : "pl-5"}`}
    >
      {hasBack && (
        <IconButton icon="chevron-left" label="Back" onPress={goBack} />
      )}
      <Text
        role="heading"
        size="title"
        medium
        maxFontSizeMultiplier={1.3}
        className="flex-1"
      >
        {title}
      </Text>
      {actions}
    </View>
  );
}
