import type { ReactElement } from "react";

import Screen from "@/components/Screen";
import Text from "@/components/Text";

import SignInChoices from "./SignInChoices";

export default function SignInScreen(): ReactElement {
  return (
    <Screen title="Sign in">
      <Text tone="muted" className="pb-2">
        You sign in on Riot's own page, and the app never sees your password. An
        account that is here already keeps its history and wishlist.
      </Text>
      <SignInChoices />
    </Screen>
  );
}
