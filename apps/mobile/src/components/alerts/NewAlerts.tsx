import type { ReactElement } from "react";

import { router } from "expo-router";

import Button from "@/components/Button";
import Section from "@/components/Section";
import { useMarkSeenOnLeave } from "@/lib/alerts/use-alerts";
import { useUnseenAlerts } from "@/lib/alerts/use-unseen-alerts";

import AlertRow from "./AlertRow";

const MOST_SHOWN = 3;

/** What the tab's badge counts, for every account. */
export default function NewAlerts(): ReactElement | null {
  const unseen = useUnseenAlerts();
  const shown = unseen.slice(0, MOST_SHOWN);
  useMarkSeenOnLeave(shown);
  if (unseen.length === 0) return null;
  return (
    <Section title="New alerts">
      {shown.map((alert) => (
        <AlertRow key={alert.id} alert={alert} />
      ))}
      {unseen.length > MOST_SHOWN && (
        <Button
          variant="plain"
          label={`See all ${unseen.length}`}
          onPress={() => router.push("/alerts")}
        />
      )}
    </Section>
  );
}
