import type { ReactElement } from "react";

import { REGION_NAMES, REGIONS } from "@companion/core/account";
import Card from "@/components/Card";
import ChoiceList from "@/components/ChoiceList";
import Text from "@/components/Text";
import { useAccount } from "@/lib/accounts/use-account";
import { usePickRegion } from "@/lib/accounts/use-pick-region";

const CHOICES = REGIONS.map((value) => ({ value, label: REGION_NAMES[value] }));

export default function RegionPicker(): ReactElement {
  return (
    <Card className="gap-1 px-4 pt-3">
      <Text role="heading" medium>
        Pick your region
      </Text>
      <Text size="small" tone="muted" className="pb-2">
        Riot did not say where this account plays.
      </Text>
      <ChoiceList
        label="Region"
        choices={CHOICES}
        value={useAccount().region ?? undefined}
        onChange={usePickRegion()}
      />
    </Card>
  );
}
