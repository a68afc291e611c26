import type { ReactElement } from "react";

import { Stack } from "expo-router";

import AccountWork from "@/components/shell/AccountWork";
import { STACK_OPTIONS } from "@/components/shell/stack-options";
import { AccountContext, useAccounts } from "@/lib/accounts/use-account";

// A screen opened from a notification has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };

export default function ProtectedLayout(): ReactElement | null {
  const { active } = useAccounts();
  return (
    active && (
      <AccountContext value={active}>
        <Stack screenOptions={STACK_OPTIONS} />
        <AccountWork />
      </AccountContext>
    )
  );
}
