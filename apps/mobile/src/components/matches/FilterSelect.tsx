import { memo, useState, type ReactElement } from "react";

import type { Names } from "@companion/core/match/labels";
import type { MatchFilter } from "@companion/core/matches/filter";
import Chip from "@/components/Chip";
import Sheet from "@/components/Sheet";

import { FILTER_WORDS } from "./filter-words";
import FilterChoices from "./FilterChoices";

/** Like `Select`, but its choices are read only once it is opened. */
function FilterSelect({
  field,
  filter,
  names,
  onChange,
}: {
  field: keyof MatchFilter;
  filter: MatchFilter;
  names: Names;
  onChange(filter: MatchFilter): void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { title, all, nameOf } = FILTER_WORDS[field];
  const value = filter[field];
  const current = value === null ? all : nameOf(names, value);
  return (
    <>
      <Chip
        label={value === null && field !== "mode" ? title : current}
        spokenLabel={`${title}: ${current}`}
        icon="menu-down"
        isActive={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <FilterChoices
            field={field}
            filter={filter}
            names={names}
            onPick={(picked) => {
              setIsOpen(false);
              if (picked !== value) onChange({ ...filter, [field]: picked });
            }}
          />
        </Sheet>
      )}
    </>
  );
}

export default memo(FilterSelect);
