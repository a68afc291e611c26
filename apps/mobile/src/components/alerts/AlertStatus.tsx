import type { ReactElement } from "react";
import { View } from "react-native";

import { describeWhen } from "@companion/core/alerts/health";
import Button from "@/components/Button";
import Section from "@/components/Section";
import Text from "@/components/Text";
import {
  useCheckNow,
  useChecks,
  useTestAlert,
} from "@/lib/alerts/use-alert-status";
import { useBackgroundTask } from "@/lib/alerts/use-background-task";
import { useNow } from "@/lib/time/use-clock";

import BackgroundNotice from "./BackgroundNotice";
import CheckRow from "./CheckRow";
import HealthRow from "./HealthRow";
import PermissionNotice from "./PermissionNotice";

export default function AlertStatus(): ReactElement {
  const now = useNow();
  const checks = useChecks();
  const { ranAt } = useBackgroundTask();
  const { check, isChecking } = useCheckNow();
  const sendTest = useTestAlert();
  return (
    <View className="gap-2">
      <HealthRow />
      <PermissionNotice />
      <BackgroundNotice />
      <Section title="Accounts">
        {checks.map((check) => (
          <CheckRow key={check.account.id} check={check} now={now} />
        ))}
        {ranAt !== null && (
          <Text size="small" tone="muted">
            {`Last background run ${describeWhen(ranAt, now)}`}
          </Text>
        )}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="secondary"
            icon="refresh"
            label="Check now"
            isBusy={isChecking}
            onPress={check}
            className="grow"
          />
          <Button
            variant="secondary"
            icon="bell-ring-outline"
            label="Test alert"
            onPress={sendTest}
            className="grow"
          />
        </View>
      </Section>
    </View>
  );
}
