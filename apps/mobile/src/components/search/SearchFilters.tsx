import type { ReactElement } from "react";
import { View } from "react-native";

import type { SkinFilter } from "@companion/core/search/skin-index";
import type { Choice } from "@/components/ChoiceList";
import Select from "@/components/Select";
import type { SkinSearch } from "@/lib/search/use-skin-search";

export default function SearchFilters({
  search: { weapons, tiers },
  filter,
  onChange,
}: {
  search: SkinSearch;
  filter: SkinFilter;
  onChange(filter: SkinFilter): void;
}): ReactElement {
  const select = <Key extends keyof SkinFilter>(
    key: Key,
    title: string,
    choices: Choice<SkinFilter[Key]>[],
  ): ReactElement => (
    <Select
      title={title}
      label={filter[key] === null ? title : undefined}
      isActive={filter[key] !== null}
      choices={choices}
      value={filter[key]}
      onChange={(value) => onChange({ ...filter, [key]: value })}
    />
  );
  return (
    <View className="flex-row flex-wrap gap-x-2">
      {select("weaponId", "Weapon", [
        { value: null, label: "All weapons" },
        ...weapons.map(({ id, name }) => ({ value: id, label: name })),
      ])}
      {select("tierRank", "Tier", [
        { value: null, label: "All tiers" },
        ...tiers.map(({ rank, name }) => ({ value: rank, label: name })),
      ])}
      {select("isOwned", "Owned", [
        { value: null, label: "Owned or not" },
        { value: true, label: "Owned" },
        { value: false, label: "Not owned" },
      ])}
    </View>
  );
}
