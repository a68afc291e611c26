import {
  use,
  useDeferredValue,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { KeyboardAvoidingView, Platform, ScrollView, View } from "react-native";

import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useRefreshControl } from "@/lib/network/use-refresh-control";
import { useRuntime } from "@/lib/runtime/use-runtime";

import Header from "./Header";
import MessageDock from "./MessageDock";
import { IsTabContext } from "./TabPage";
import Text from "./Text";

/** The frame of every screen: safe areas, header, gutters, keyboard and messages. */
export default function Screen({
  title,
  actions,
  scrolls = true,
  onRefresh,
  footer,
  scrollRef,
  isEager = false,
  children,
}: {
  title?: string;
  actions?: ReactNode;
  /** Pass false to bring a list of your own, with its own 20-point gutters. */
  scrolls?: boolean;
  onRefresh?(): Promise<unknown>;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  /** Otherwise a tap is answered with the header, and the content follows. */
  isEager?: boolean;
  children: ReactNode;
}): ReactElement {
  const { demo } = useRuntime();
  const isTab = use(IsTabContext);
  const isFilled = useDeferredValue(true, isEager);
  const content = isFilled && children;
  const { top, bottom } = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  // On iOS a tab runs under the tab bar, and its inset includes the bar.
  const paddingBottom = isTab && Platform.OS !== "ios" ? 0 : bottom;

  return (
    <View
      className="bg-background flex-1"
      style={{ paddingTop: top, paddingBottom }}
    >
      {demo && (
        <Text
          size="caption"
          tone="accent-ink"
          maxFontSizeMultiplier={1.3}
          className="bg-accent-wash py-0.5 text-center"
        >
          {demo.standIn.recordings
            ? "Demo · replaying recorded data"
            : "Demo · made-up data"}
        </Text>
      )}
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View className="w-full max-w-[640px] flex-1 self-center">
          {title ? (
            <Header title={title} hasBack={!isTab} actions={actions} />
          ) : null}
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              contentContainerStyle={{ flexGrow: 1 }}
              keyboardShouldPersistTaps="handled"
              refreshControl={refreshControl}
              tabIndex={Platform.OS === "web" ? 0 : undefined}
            >
              <View className="grow gap-2.5 px-5 pb-6">{content}</View>
            </ScrollView>
          ) : (
            <View className="flex-1">{content}</View>
          )}
          <MessageDock />
          {isFilled && footer ? (
            <View className="border-border gap-2.5 border-t px-5 py-3">
              {footer}
            </View>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
