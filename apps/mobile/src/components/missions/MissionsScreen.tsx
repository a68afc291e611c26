import type { ReactElement } from "react";

import { formatMoment } from "@companion/core/format";
import { editionRecord } from "@companion/sync/catalog/edition";
import CatalogProgress from "@/components/CatalogProgress";
import FailureNotice from "@/components/FailureNotice";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { useMissions } from "@/lib/missions/use-missions";
import { useRecord } from "@/lib/records/use-record";
import { useNow } from "@/lib/time/use-clock";

import BattlePass from "./BattlePass";
import WeeklyMissions from "./WeeklyMissions";

export default function MissionsScreen(): ReactElement {
  const { view, error, refresh } = useMissions();
  const lacksCatalog = useRecord(editionRecord) === null;
  const now = useNow();
  return (
    <Screen title="Missions & Pass" onRefresh={refresh}>
      <FailureNotice error={error} onRetry={() => void refresh()} />
      <CatalogProgress />
      {view ? (
        <>
          {error ? (
            <Text size="small" tone="muted">
              {`Progress as of ${formatMoment(view.fetchedAt, now)}`}
            </Text>
          ) : null}
          <WeeklyMissions missions={view.missions} refillsAt={view.refillsAt} />
          <BattlePass pass={view.pass} />
        </>
      ) : (
        !error && !lacksCatalog && <Loading label="Fetching your missions…" />
      )}
    </Screen>
  );
}
