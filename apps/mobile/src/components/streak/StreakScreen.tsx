import type { ReactElement } from "react";

import { streakRecord } from "@companion/sync/streak/records";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import { useRecord } from "@/lib/records/use-record";

import BadgeShelf from "./BadgeShelf";
import CurrentStreak from "./CurrentStreak";
import PastStreaks from "./PastStreaks";
import RecentDays from "./RecentDays";
import Shields from "./Shields";

export default function StreakScreen(): ReactElement {
  const streak = useRecord(streakRecord);
  return (
    <Screen title="Streak">
      {streak ? (
        <>
          <CurrentStreak streak={streak} />
          <Shields streak={streak} />
          <Section title="Badges">
            <BadgeShelf badges={streak.badges} />
          </Section>
          {streak.count > 0 && (
            <Section title="History">
              <RecentDays streak={streak} />
              <PastStreaks streak={streak} />
            </Section>
          )}
        </>
      ) : (
        <Loading label="Reading your streak…" />
      )}
    </Screen>
  );
}
