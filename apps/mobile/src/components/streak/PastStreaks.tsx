import { useState, type ReactElement } from "react";

import { formatDate, plural } from "@companion/core/format";
import { pastRuns, type PastRun } from "@companion/core/streak/history";
import type { Streak } from "@companion/core/streak/streak";
import Button from "@/components/Button";
import Row from "@/components/Row";
import Text from "@/components/Text";
import { useNow } from "@/lib/time/use-clock";

const PAGE = 10;

function describe({ from, to, shieldsUsed }: PastRun, now: number): string {
  const dates = [...new Set([from, to])].map((time) => formatDate(time, now));
  const shields = shieldsUsed ? ` · ${plural(shieldsUsed, "shield")} used` : "";
  return dates.join(" – ") + shields;
}

export default function PastStreaks({
  streak,
}: {
  streak: Streak;
}): ReactElement {
  const now = useNow();
  const [shown, setShown] = useState(PAGE);
  const runs = pastRuns(streak);
  return (
    <>
      {runs.slice(0, shown).map((run, index) => (
        <Row
          key={run.from}
          title={plural(run.count, "day")}
          detail={describe(run, now)}
          trailing={
            index === 0 && (
              <Text size="small" tone="accent-ink">
                Current
              </Text>
            )
          }
        />
      ))}
      {runs.length > shown && (
        <Button
          variant="secondary"
          label="Show earlier streaks"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
