import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { accountName } from "@companion/core/account";
import { toFailure } from "@companion/core/failure";
import type { Profile } from "@companion/sync/relay/profile";
import Button from "@/components/Button";
import ChoiceList from "@/components/ChoiceList";
import Field from "@/components/Field";
import Section from "@/components/Section";
import { useAccounts } from "@/lib/accounts/use-account";
import { useSaveProfile } from "@/lib/relay/use-profile";

export default function ProfileForm({
  profile,
  submitLabel,
  onSaved,
}: {
  profile: Profile;
  submitLabel: string;
  onSaved?(): void;
}): ReactElement {
  const { list } = useAccounts();
  const [displayName, setDisplayName] = useState(profile.displayName);
  const [sharedAccountId, setSharedAccountId] = useState(
    profile.sharedAccountId,
  );
  const { mutate, reset, isPending, error } = useSaveProfile();
  return (
    <View className="gap-3">
      <Field
        label="Display name"
        value={displayName}
        onChangeText={(text) => {
          setDisplayName(text);
          if (error) reset();
        }}
        error={error && toFailure(error).message}
        autoComplete="nickname"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Section title="Store to share">
        <ChoiceList<string | null>
          label="Store to share"
          value={sharedAccountId}
          onChange={setSharedAccountId}
          choices={[
            ...list.map((account) => ({
              value: account.id,
              label: accountName(account),
            })),
            {
              value: null,
              label: "None",
              detail: "Friends see only your name.",
            },
          ]}
        />
      </Section>
      <Button
        label={submitLabel}
        isBusy={isPending}
        onPress={() =>
          mutate({ displayName, sharedAccountId }, { onSuccess: onSaved })
        }
      />
    </View>
  );
}
