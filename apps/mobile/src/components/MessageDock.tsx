import { useEffect, type ReactElement } from "react";
import { AccessibilityInfo, View } from "react-native";

import { useIsFocused } from "expo-router";

import { dismissMessage, useMessages } from "@/lib/messages/messages";

import Button from "./Button";
import IconButton from "./IconButton";
import Text from "./Text";

const SHOWN_FOR = 7000;

/** Shows the current message, on whichever screen is in front. */
export default function MessageDock(): ReactElement | null {
  const isFocused = useIsFocused();
  const message = useMessages((state) => (isFocused ? state.message : null));

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(dismissMessage, SHOWN_FOR);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { text, isError, action } = message;
  return (
    <View
      role="status"
      className="border-outline bg-raised flex-row items-center border-t py-1 pr-2 pl-5"
    >
      <Text
        size="small"
        tone={isError ? "loss" : "ink"}
        className="flex-1 py-2"
      >
        {text}
      </Text>
      {action && (
        <Button
          variant="plain"
          label={action.label}
          onPress={() => {
            dismissMessage();
            action.onPress();
          }}
        />
      )}
      <IconButton
        icon="close"
        tone="muted"
        label="Dismiss message"
        onPress={dismissMessage}
      />
    </View>
  );
}
