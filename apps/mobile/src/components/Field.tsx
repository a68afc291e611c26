import type { ReactElement } from "react";
import { TextInput, View, type TextInputProps } from "react-native";

import { colors } from "@companion/ui/colors";
import { useAnnouncement } from "@/lib/access/use-announcement";

import Text from "./Text";

/** A text input with its label above it and its error below. */
export default function Field({
  label,
  error,
  className = "",
  ...props
}: TextInputProps & { label: string; error?: string | null }): ReactElement {
  useAnnouncement(error);
  return (
    <View className="gap-1.5">
      <Text size="small" tone="muted">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.muted}
        keyboardAppearance="dark"
        className={`bg-card font-plex text-body text-ink min-h-12 border px-3 py-2 ${error ? "border-loss" : "border-outline"} ${className}`}
        {...props}
      />
      {error ? (
        <Text role="alert" size="small" tone="loss">
          {error}
        </Text>
      ) : null}
    </View>
  );
}
