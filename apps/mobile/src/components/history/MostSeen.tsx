import { useState, type ReactElement } from "react";

import { formatDate, plural } from "@companion/core/format";
import { rotationStart } from "@companion/core/store/rotation";
import Button from "@/components/Button";
import FailureNotice from "@/components/FailureNotice";
import Loading from "@/components/Loading";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { useMostSeen } from "@/lib/history/use-history";
import { useSync } from "@/lib/runtime/use-runtime";

import SkinLine from "./SkinLine";

const PAGE = 10;

export default function MostSeen(): ReactElement {
  const now = useSync().now();
  const { data, error, isPending, refetch } = useMostSeen();
  const [shown, setShown] = useState(PAGE);

  return (
    <Section
      title="Most seen"
      note={data && `in ${plural(data.storeCount, "store")}`}
    >
      <FailureNotice error={error} onRetry={refetch} />
      {isPending && <Loading label="Counting…" />}
      {data?.skins.slice(0, shown).map(({ skin, count, lastResetsAt }) => (
        <SkinLine
          key={skin.id}
          skin={skin}
          detail={`Last on ${formatDate(rotationStart(lastResetsAt), now)}`}
          trailing={
            <Text medium aria-label={`seen ${plural(count, "time")}`}>
              {`${count}×`}
            </Text>
          }
        />
      ))}
      {data && data.skins.length > shown && (
        <Button
          variant="secondary"
          label="Show more"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}
