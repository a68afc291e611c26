import { type ReactElement } from "react";
import { View } from "react-native";

import { useIsCramped } from "@/lib/access/use-is-cramped";
import { dismissMessage, useMessages } from "@/lib/messages/messages";
import { useDismissal } from "@/lib/messages/use-dismissal";
import { useIsInFront } from "@/lib/runtime/first-paint";

import Button from "./Button";
import IconButton from "./IconButton";
import Text from "./Text";

/** Shows the current message, on whichever screen is in front. */
export default function MessageDock(): ReactElement | null {
  const isInFront = useIsInFront();
  const message = useMessages((state) => (isInFront ? state.message : null));

  const isCramped = useIsCramped();
  useDismissal(message);

  if (!message) return null;
  const { text, isError, action } = message;
  return (
    <View
      role="status"
      className="border-outline bg-raised flex-row flex-wrap items-center justify-end border-t py-1 pr-2 pl-5"
    >
      <Text
        size="small"
        tone={isError ? "loss" : "ink"}
        className={isCramped && action ? "w-full pt-2 pr-3" : "flex-1 py-2"}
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
