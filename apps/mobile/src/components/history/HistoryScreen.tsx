import type { ReactElement } from "react";

import EmptyState from "@/components/EmptyState";
import FailureNotice from "@/components/FailureNotice";
import Loading from "@/components/Loading";
import Screen from "@/components/Screen";
import { useHistorySpan } from "@/lib/history/use-history";

import HistoryMonth from "./HistoryMonth";
import MostSeen from "./MostSeen";

export default function HistoryScreen(): ReactElement {
  const { data: span, error, isPending, refetch } = useHistorySpan();
  return (
    <Screen title="Store History">
      <FailureNotice error={error} onRetry={refetch} />
      {isPending && <Loading label="Reading your history…" />}
      {span === null && (
        <EmptyState
          icon="calendar-blank"
          title="No stores saved yet"
          message="Riot keeps no past stores, so history begins with the first one that this app fetches. Open the Store while you are online."
        />
      )}
      {span && (
        <>
          <HistoryMonth span={span} />
          <MostSeen />
        </>
      )}
    </Screen>
  );
}
