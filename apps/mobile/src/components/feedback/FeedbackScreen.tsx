import type { ReactElement } from "react";

import DeleteDataRow from "@/components/friends/DeleteDataRow";
import RelayGate from "@/components/friends/RelayGate";
import Screen from "@/components/Screen";

import FeatureList from "./FeatureList";
import FeedbackForm from "./FeedbackForm";

const TITLE = "Feedback & Voting";

export default function FeedbackScreen(): ReactElement {
  return (
    <RelayGate title={TITLE}>
      <Screen title={TITLE}>
        <FeedbackForm />
        <FeatureList />
        <DeleteDataRow />
      </Screen>
    </RelayGate>
  );
}
