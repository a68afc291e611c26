import type { ReactElement } from "react";

import EmptyState from "@/components/EmptyState";
import Loading from "@/components/Loading";
import type { ArchiveSync } from "@/lib/matches/use-archive-sync";

/** Tells apart a filter that finds nothing, a first sync, and having played nothing. */
export default function NoMatches({
  archive,
  widen,
}: {
  archive: ArchiveSync;
  /** Set while a filter or a range may be hiding matches. */
  widen?: { label: string; onPress(): void };
}): ReactElement {
  if (archive.isFirst && !archive.error)
    return <Loading label="Fetching your matches…" />;
  if (widen) {
    return (
      <EmptyState
        icon="filter-off-outline"
        title="No matches here"
        message="None of the matches on this phone fits what you chose."
        action={widen}
      />
    );
  }
  return archive.isFirst ? (
    <EmptyState
      icon="cloud-off-outline"
      title="No matches saved yet"
      message="They will appear here once Riot can be reached."
    />
  ) : (
    <EmptyState
      icon="sword-cross"
      title="No matches yet"
      message="Play a match, then pull down to refresh. Each one is kept on this phone for good."
    />
  );
}
