import type { ReactElement } from "react";

import type { Tone } from "@companion/ui/colors";

import Icon, { type IconName } from "./Icon";
import Touchable from "./Touchable";

export default function IconButton({
  icon,
  label,
  onPress,
  tone,
}: {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  tone?: Tone;
}): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      className="w-11 items-center justify-center"
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
