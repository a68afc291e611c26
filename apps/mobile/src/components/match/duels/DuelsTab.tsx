import type { ReactElement } from "react";

import {
  duelMatrix,
  hardestFirst,
  mostOften,
} from "@companion/core/match/duels";
import Card from "@/components/Card";
import Section from "@/components/Section";
import { useMatchView } from "@/lib/match/match-view";

import Footnote from "../Footnote";
import DuelGrid from "./DuelGrid";
import DuelLine from "./DuelLine";
import Rivals from "./Rivals";

export default function DuelsTab(): ReactElement {
  const { match, viewer, isOwn, nameOf } = useMatchView();
  const rows = duelMatrix(match, viewer);
  const duels = rows[0]?.duels ?? [];
  if (duels.length === 0)
    return <Footnote>There were no opponents in this match.</Footnote>;
  return (
    <>
      <Rivals
        against={isOwn ? "you" : nameOf(viewer)}
        duels={mostOften(duels, "lost")}
      />
      {rows.length > 1 && (
        <Section title="Team against team" note="Kills–deaths">
          <DuelGrid rows={rows} />
        </Section>
      )}
      <Section title={`${nameOf(viewer)} against each opponent`}>
        <Card className="py-1">
          {hardestFirst(duels).map((duel) => (
            <DuelLine key={duel.opponent.seat} duel={duel} />
          ))}
        </Card>
      </Section>
    </>
  );
}
