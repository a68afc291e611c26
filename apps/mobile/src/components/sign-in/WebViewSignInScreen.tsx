import type { ReactElement } from "react";

import { Redirect } from "expo-router";

import Screen from "@/components/Screen";
import { useSignInWays } from "@/lib/sign-in/ways";

import RiotPage from "./RiotPage";

export default function WebViewSignInScreen(): ReactElement {
  if (!useSignInWays().includes("web-view"))
    return <Redirect href="/sign-in" />;
  return (
    <Screen title="Sign in" scrolls={false}>
      <RiotPage />
    </Screen>
  );
}
