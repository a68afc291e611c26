import type { ReactElement } from "react";

import { Stack } from "expo-router";

import { useAccounts } from "@/lib/accounts/use-account";
import { useConnectionWatch } from "@/lib/network/use-connection";
import { useUncover } from "@/lib/runtime/first-paint";

import { STACK_OPTIONS } from "./stack-options";

export default function RootStack(): ReactElement {
  const hasAccount = useAccounts().active !== null;
  useConnectionWatch();
  useUncover();
  return (
    <Stack screenOptions={STACK_OPTIONS}>
      <Stack.Protected guard={hasAccount}>
        <Stack.Screen name="(protected)" options={{ animation: "none" }} />
      </Stack.Protected>
      <Stack.Protected guard={!hasAccount}>
        <Stack.Screen name="(auth)/welcome" options={{ animation: "none" }} />
      </Stack.Protected>
    </Stack>
  );
}
