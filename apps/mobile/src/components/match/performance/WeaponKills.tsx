import type { ReactElement } from "react";

import { plural } from "@companion/core/format";
import { weaponName } from "@companion/core/match/labels";
import { weaponLines } from "@companion/core/match/performance";
import Card from "@/components/Card";
import Section from "@/components/Section";
import { useMatchView } from "@/lib/match/match-view";

import ShareLine from "./ShareLine";

export default function WeaponKills(): ReactElement {
  const { match, viewer, names } = useMatchView();
  const lines = weaponLines(match, viewer);
  return (
    <Section
      title="Kills by weapon"
      note={lines.length > 0 ? plural(viewer.stats.kills, "kill") : "No kills"}
    >
      {lines.length > 0 && (
        <Card className="gap-3 p-3">
          {lines.map(({ weapon, kills, share }) => (
            <ShareLine
              key={weapon}
              label={weaponName(names, weapon)}
              count={kills}
              share={share}
            />
          ))}
        </Card>
      )}
    </Section>
  );
}
