import type { ReactElement } from "react";
import { View } from "react-native";

import { router } from "expo-router";

import { accountName, needsSignIn } from "@companion/core/account";
import {
  describeCheck,
  problemOf,
  type AccountCheck,
} from "@companion/core/alerts/health";
import Card from "@/components/Card";
import Chip from "@/components/Chip";
import Icon from "@/components/Icon";
import Text from "@/components/Text";

export default function CheckRow({
  check,
  now,
}: {
  check: AccountCheck;
  now: number;
}): ReactElement {
  const problem = problemOf(check);
  return (
    <Card className="min-h-14 flex-row items-center gap-3 px-4 py-2.5">
      <Icon
        name={problem ? "alert-circle-outline" : "account-outline"}
        tone={problem ? "warning" : "muted"}
        size={22}
      />
      <View className="flex-1">
        <Text medium>{accountName(check.account)}</Text>
        <Text size="small" tone="muted">
          {describeCheck(check, now)}
        </Text>
        {problem ? (
          <Text size="small" tone="warning">
            {problem}
          </Text>
        ) : null}
        {needsSignIn(check.account) && (
          <View className="flex-row">
            <Chip
              label="Sign in again"
              onPress={() => router.push("/sign-in")}
            />
          </View>
        )}
      </View>
    </Card>
  );
}
