import type { ReactElement, ReactNode } from "react";
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  View,
} from "react-native";

import { useSafeAreaInsets } from "react-native-safe-area-context";

import IconButton from "./IconButton";
import Text from "./Text";

/** A panel at the bottom of the screen. It is open for as long as it is mounted. */
export default function Sheet({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          onAccessibilityEscape={onClose}
          className="bg-scrim flex-1 justify-end"
        >
          <Pressable
            accessible={false}
            importantForAccessibility="no"
            tabIndex={-1}
            onPress={onClose}
            style={{ flex: 1, minHeight: top + 48 }}
          />
          <View className="border-border bg-card w-full max-w-[640px] shrink self-center border-t">
            <View className="flex-row items-center py-2 pr-2 pl-5">
              <Text role="heading" size="heading" medium className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label="Close" onPress={onClose} />
            </View>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              tabIndex={Platform.OS === "web" ? 0 : undefined}
            >
              <View
                className="gap-3 px-5"
                style={{ paddingBottom: bottom + 20 }}
              >
                {children}
              </View>
            </ScrollView>
          </View>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
