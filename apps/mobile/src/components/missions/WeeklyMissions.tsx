import type { ReactElement } from "react";

import type { MissionLine } from "@companion/core/progress/missions";
import Notice from "@/components/Notice";
import Section from "@/components/Section";
import TimeLeft from "@/components/TimeLeft";

import MissionCard from "./MissionCard";

export default function WeeklyMissions({
  missions,
  refillsAt,
}: {
  missions: MissionLine[];
  refillsAt: number | null;
}): ReactElement {
  return (
    <Section title="Weekly missions">
      {missions.map((mission) => (
        <MissionCard key={mission.id} mission={mission} />
      ))}
      {missions.length === 0 && (
        <Notice
          icon="flag-checkered"
          tone="muted"
          text="No weekly missions are open. Check back when new ones arrive."
        />
      )}
      {refillsAt !== null && (
        <TimeLeft prefix="New missions in" endsAt={refillsAt} />
      )}
    </Section>
  );
}
