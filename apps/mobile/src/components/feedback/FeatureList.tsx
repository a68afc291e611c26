import type { ReactElement } from "react";

import FailureNotice from "@/components/FailureNotice";
import Section from "@/components/Section";
import { useFeatures } from "@/lib/relay/use-feedback";

import FeatureRow from "./FeatureRow";

export default function FeatureList(): ReactElement {
  const { features, error, refresh } = useFeatures();
  const hasTotals = features.some(({ votes }) => votes !== null);
  return (
    <Section
      title="What should come next?"
      note={hasTotals ? undefined : "Vote to see totals"}
    >
      <FailureNotice error={error} onRetry={refresh} />
      {features.map((feature) => (
        <FeatureRow key={feature.id} feature={feature} />
      ))}
    </Section>
  );
}
