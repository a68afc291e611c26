import type { ReactElement } from "react";

import type { Round } from "@companion/core/match/match";
import { timeline } from "@companion/core/match/rounds";
import Card from "@/components/Card";
import { useMatchView } from "@/lib/match/match-view";

import Footnote from "../Footnote";
import TimelineEvent from "./TimelineEvent";

export default function Timeline({ round }: { round: Round }): ReactElement {
  const { match } = useMatchView();
  const events = timeline(match, round);
  if (events.length === 0)
    return <Footnote>Nobody died and the spike was not planted.</Footnote>;
  return (
    <Card className="py-1">
      {events.map((event, index) => (
        <TimelineEvent key={index} event={event} />
      ))}
    </Card>
  );
}
