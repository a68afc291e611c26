import type { ReactElement } from "react";

import { editionRecord } from "@companion/sync/catalog/edition";
import {
  useCatalogProgress,
  useCatalogUpdate,
} from "@/lib/catalog/use-catalog-update";
import { useRecord } from "@/lib/records/use-record";

import Card from "./Card";
import FailureNotice from "./FailureNotice";
import ProgressBar from "./ProgressBar";
import Text from "./Text";

const LABEL = "Downloading the skin catalog…";

/** The catalog's download, or its failure while the phone has none. Else nothing. */
export default function CatalogProgress(): ReactElement | null {
  const progress = useCatalogProgress();
  const hasNone = useRecord(editionRecord) === null;
  const { failure, retry } = useCatalogUpdate();
  if (progress === null)
    return hasNone ? <FailureNotice error={failure} onRetry={retry} /> : null;
  return (
    <Card className="gap-2 p-3">
      <Text size="small" tone="muted">
        {LABEL}
      </Text>
      <ProgressBar label={LABEL} fraction={progress} />
    </Card>
  );
}
