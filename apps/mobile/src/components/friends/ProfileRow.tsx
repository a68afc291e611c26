import { useState, type ReactElement } from "react";

import { accountName } from "@companion/core/account";
import type { Profile } from "@companion/sync/relay/profile";
import Row from "@/components/Row";
import Sheet from "@/components/Sheet";
import { useAccounts } from "@/lib/accounts/use-account";

import ProfileForm from "./ProfileForm";

export default function ProfileRow({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const shared = useAccounts().list.find(
    ({ id }) => id === profile.sharedAccountId,
  );
  const close = (): void => setIsEditing(false);
  return (
    <>
      <Row
        icon="account-edit-outline"
        title={profile.displayName}
        detail={
          shared ? `Sharing ${accountName(shared)}` : "Not sharing a store"
        }
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <Sheet title="What friends see" onClose={close}>
          <ProfileForm profile={profile} submitLabel="Save" onSaved={close} />
        </Sheet>
      )}
    </>
  );
}
