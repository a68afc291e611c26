import type { ReactElement } from "react";

import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { useAccount } from "@/lib/accounts/use-account";

import ProfileForm from "./ProfileForm";

export default function FriendsSetup(): ReactElement {
  const { id } = useAccount();
  return (
    <Screen title="Friends">
      <Text role="heading" size="heading" medium>
        See each other&apos;s daily store
      </Text>
      <Text size="small" tone="muted" className="pb-2">
        Friends pair by a code. They see the name you choose here, your daily
        offers and your streak. Your Riot ID and sign-in are never shared.
      </Text>
      <ProfileForm
        profile={{ displayName: "", sharedAccountId: id }}
        submitLabel="Continue"
      />
    </Screen>
  );
}
