import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { LONGEST_QUERY, NO_FILTER } from "@companion/core/search/skin-index";
import CatalogProgress from "@/components/CatalogProgress";
import EmptyState from "@/components/EmptyState";
import Field from "@/components/Field";
import Loading from "@/components/Loading";
import { useSkinSearch } from "@/lib/search/use-skin-search";

import SearchFilters from "./SearchFilters";
import SearchResults from "./SearchResults";

export default function SearchForm(): ReactElement {
  const [query, setQuery] = useState("");
  const [filter, setFilter] = useState(NO_FILTER);
  const search = useSkinSearch(query, filter);

  return (
    <>
      <View className="gap-1.5 px-5 pb-1.5">
        <Field
          label="Skin name"
          placeholder="Any of its words"
          value={query}
          onChangeText={setQuery}
          maxLength={LONGEST_QUERY}
          autoCapitalize="none"
          autoCorrect={false}
          clearButtonMode="while-editing"
          enterKeyHint="search"
        />
        {search && (
          <SearchFilters search={search} filter={filter} onChange={setFilter} />
        )}
        <CatalogProgress />
      </View>
      {search === undefined && <Loading label="Opening the catalog…" />}
      {search === null && (
        <EmptyState
          icon="cloud-download-outline"
          title="No catalog yet"
          message="Search works once the catalog has downloaded, and offline from then on."
        />
      )}
      {search && (
        <SearchResults
          search={search}
          filter={filter}
          onClear={() => {
            setQuery("");
            setFilter(NO_FILTER);
          }}
        />
      )}
    </>
  );
}
