import { useState, type ReactElement } from "react";
import { ActivityIndicator, View } from "react-native";

import type { Friend } from "@companion/core/relay/friend";
import { colors } from "@companion/ui/colors";
import Card from "@/components/Card";
import ConfirmSheet from "@/components/ConfirmSheet";
import IconButton from "@/components/IconButton";
import Text from "@/components/Text";
import { useRemovePair } from "@/lib/relay/use-friends";

import FriendStore from "./FriendStore";

export default function FriendCard({
  friend: { friendId, displayName, store },
}: {
  friend: Friend;
}): ReactElement {
  const [isAsking, setIsAsking] = useState(false);
  const { mutate: remove, isPending } = useRemovePair();
  return (
    <Card className="mb-2.5 px-3 pb-3">
      <View className="-mr-2 min-h-11 flex-row items-center">
        <View className="flex-1 py-2">
          <Text role="heading" medium>
            {displayName}
          </Text>
        </View>
        {isPending ? (
          <View className="w-11">
            <ActivityIndicator color={colors.muted} aria-label="Removing" />
          </View>
        ) : (
          <IconButton
            icon="account-remove-outline"
            tone="muted"
            label={`Remove ${displayName}`}
            onPress={() => setIsAsking(true)}
          />
        )}
      </View>
      {store ? (
        <FriendStore store={store} />
      ) : (
        <Text size="small" tone="muted">
          Not sharing a store
        </Text>
      )}
      {isAsking && (
        <ConfirmSheet
          title="Remove this friend?"
          message={`You and ${displayName} will no longer see each other's store or streak. Pairing again takes a new code.`}
          confirmLabel="Remove friend"
          onConfirm={() => remove(friendId)}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}
