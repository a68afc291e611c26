import { useState, type ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { relayRecord } from "@companion/sync/relay/records";
import { colors } from "@companion/ui/colors";
import ConfirmSheet from "@/components/ConfirmSheet";
import Row from "@/components/Row";
import Section from "@/components/Section";
import { useRecord } from "@/lib/records/use-record";
import { useDeleteRelayData } from "@/lib/relay/use-profile";

/** Shown once the relay holds something of this install. */
export default function DeleteDataRow(): ReactElement | null {
  const [isAsking, setIsAsking] = useState(false);
  const { mutate, isPending } = useDeleteRelayData();
  if (!useRecord(relayRecord)?.hasIdentity) return null;
  return (
    <Section title="Privacy">
      <Row
        icon="delete-outline"
        title="Delete my relay data"
        trailing={
          isPending ? (
            <ActivityIndicator color={colors.muted} aria-label="Deleting" />
          ) : undefined
        }
        onPress={() => setIsAsking(true)}
      />
      {isAsking && (
        <ConfirmSheet
          title="Delete your relay data?"
          message="This erases your display name, friends, shared store, votes and feedback from the relay. Your accounts, history and streak stay on this phone."
          confirmLabel="Delete it all"
          onConfirm={mutate}
          onClose={() => setIsAsking(false)}
        />
      )}
    </Section>
  );
}
