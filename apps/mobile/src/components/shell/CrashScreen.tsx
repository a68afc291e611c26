import type { ReactElement } from "react";
import { View } from "react-native";

import { toFailure } from "@companion/core/failure";
import EmptyState from "@/components/EmptyState";
import { useUncover } from "@/lib/runtime/first-paint";

export default function CrashScreen({
  error,
  retry,
}: {
  error: Error;
  retry(): unknown;
}): ReactElement {
  useUncover();
  return (
    <View className="bg-background flex-1 justify-center px-5">
      <EmptyState
        icon="alert-circle-outline"
        title="This could not be shown"
        message={toFailure(error).message}
        action={{ label: "Try again", onPress: retry }}
      />
    </View>
  );
}
