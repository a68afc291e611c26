import type { ReactElement } from "react";

import { plural } from "@companion/core/format";
import type { Names } from "@companion/core/match/labels";
import type { MatchFilter } from "@companion/core/matches/filter";
import ChoiceList from "@/components/ChoiceList";
import FailureNotice from "@/components/FailureNotice";
import Loading from "@/components/Loading";
import { useFilterChoices } from "@/lib/matches/use-match-list";

import { FILTER_WORDS } from "./filter-words";

export default function FilterChoices({
  field,
  filter,
  names,
  onPick,
}: {
  field: keyof MatchFilter;
  filter: MatchFilter;
  names: Names;
  onPick(value: string | null): void;
}): ReactElement {
  const { data, error, refetch } = useFilterChoices(filter, field);
  const { title, all, nameOf } = FILTER_WORDS[field];
  if (error)
    return <FailureNotice error={error} onRetry={() => void refetch()} />;
  if (!data) return <Loading label="Reading your matches…" />;
  return (
    <ChoiceList<string | null>
      label={title}
      value={filter[field]}
      onChange={onPick}
      choices={[
        { value: null, label: all },
        ...data.map(({ value, matches }) => ({
          value,
          label: nameOf(names, value),
          detail: plural(matches, "match", "matches"),
        })),
      ]}
    />
  );
}
