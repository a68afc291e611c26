import type { ReactElement } from "react";

import Screen from "@/components/Screen";

import SearchForm from "./SearchForm";

export default function SearchScreen(): ReactElement {
  return (
    <Screen title="Skin Search" scrolls={false}>
      <SearchForm />
    </Screen>
  );
}
