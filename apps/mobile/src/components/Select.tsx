import { useState, type ReactElement } from "react";

import Chip from "./Chip";
import ChoiceList, { type Choice } from "./ChoiceList";
import Sheet from "./Sheet";

/** A chip that opens a sheet of choices. */
export default function Select<T>({
  title,
  label,
  isActive,
  choices,
  value,
  onChange,
}: {
  title: string;
  /** The chip's text. By default, that of the current choice. */
  label?: string;
  isActive?: boolean;
  choices: Choice<T>[];
  value: T;
  onChange(value: T): void;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const current = choices.find((choice) => choice.value === value)?.label ?? "";
  return (
    <>
      <Chip
        label={label ?? current}
        spokenLabel={`${title}: ${current}`}
        icon="menu-down"
        isActive={isActive}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <ChoiceList
            label={title}
            choices={choices}
            value={value}
            onChange={(picked) => {
              setIsOpen(false);
              onChange(picked);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
