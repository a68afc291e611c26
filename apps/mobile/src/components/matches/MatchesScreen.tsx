import type { ReactElement } from "react";

import Screen from "@/components/Screen";

export default function MatchesScreen(): ReactElement {
  return <Screen title="Matches">{null}</Screen>;
}
