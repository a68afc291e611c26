import type { ReactElement } from "react";
import { View } from "react-native";

import { plural } from "@companion/core/format";
import type { Profile } from "@companion/sync/relay/profile";
import EmptyState from "@/components/EmptyState";
import FailureNotice from "@/components/FailureNotice";
import List from "@/components/List";
import Loading from "@/components/Loading";
import Notice from "@/components/Notice";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { useRefreshControl } from "@/lib/network/use-refresh-control";
import { useFriends } from "@/lib/relay/use-friends";

import DeleteDataRow from "./DeleteDataRow";
import EnterCodeButton from "./EnterCodeButton";
import FriendCard from "./FriendCard";
import MyCodeButton from "./MyCodeButton";
import ProfileRow from "./ProfileRow";

export default function FriendList({
  profile,
}: {
  profile: Profile;
}): ReactElement {
  const { friends, error, sharingError, refresh } = useFriends();
  const refreshControl = useRefreshControl(refresh);
  return (
    <Screen
      title="Friends"
      scrolls={false}
      footer={
        <View className="flex-row gap-2.5">
          <MyCodeButton />
          <EnterCodeButton />
        </View>
      }
    >
      <List
        data={friends ?? []}
        keyExtractor={({ friendId }) => friendId}
        // The key drops a recycled card's open sheet and pending removal.
        renderItem={({ item }) => (
          <FriendCard key={item.friendId} friend={item} />
        )}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View className="gap-2.5 pb-2">
            <ProfileRow profile={profile} />
            <FailureNotice error={error} onRetry={refresh} />
            {sharingError ? (
              <Notice
                icon="cloud-upload-outline"
                tone="muted"
                text="A change to your shared store is queued. It is sent again when you next open the app."
                action={
                  error ? undefined : { label: "Send now", onPress: refresh }
                }
              />
            ) : null}
            {friends?.length ? (
              <Section title={plural(friends.length, "friend")} />
            ) : null}
          </View>
        }
        ListEmptyComponent={
          friends ? (
            <EmptyState
              icon="account-multiple-plus-outline"
              title="No friends yet"
              message="Send a friend your code, or enter theirs."
            />
          ) : error ? null : (
            <Loading label="Loading your friends" />
          )
        }
        ListFooterComponent={<DeleteDataRow />}
      />
    </Screen>
  );
}
