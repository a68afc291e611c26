import { useState, type ReactElement } from "react";

import { router } from "expo-router";

import { accountName, type Account } from "@companion/core/account";
import Button from "@/components/Button";
import ConfirmSheet from "@/components/ConfirmSheet";
import { goBack } from "@/components/Header";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { useAccounts } from "@/lib/accounts/use-account";
import { useAccountActions } from "@/lib/accounts/use-account-actions";

import AccountCard from "./AccountCard";

const signIn = (): void => router.push("/sign-in");

export default function AccountsScreen(): ReactElement {
  const { list, active } = useAccounts();
  const { switchTo, remove } = useAccountActions();
  const [leaving, setLeaving] = useState<Account | null>(null);

  return (
    <Screen
      title="Accounts"
      footer={<Button icon="plus" label="Add account" onPress={signIn} />}
    >
      {list.map((account) => (
        <AccountCard
          key={account.id}
          account={account}
          isActive={account.id === active?.id}
          onSwitch={() => switchTo(account, goBack)}
          onSignIn={() => switchTo(account, signIn)}
          onRemove={() => setLeaving(account)}
        />
      ))}
      <Text size="small" tone="muted">
        {list.length > 1 ? "Tap an account to switch to it. " : ""}
        Each account keeps its own store history, matches and wishlist.
      </Text>
      {leaving && (
        <ConfirmSheet
          title={`Remove ${accountName(leaving)}?`}
          message="Its sign-in, store history, matches, wishlist and alerts are deleted from this phone. Riot does not keep past stores or old matches, so export a backup in Settings first if you want them back."
          confirmLabel="Remove account"
          onConfirm={() => remove(leaving)}
          onClose={() => setLeaving(null)}
        />
      )}
    </Screen>
  );
}
