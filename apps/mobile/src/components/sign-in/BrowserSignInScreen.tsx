import { useState, type ReactElement } from "react";

import { getStringAsync } from "expo-clipboard";
import { Redirect } from "expo-router";

import Button from "@/components/Button";
import Field from "@/components/Field";
import Screen from "@/components/Screen";
import Section from "@/components/Section";
import Text from "@/components/Text";
import { showFailure } from "@/lib/messages/messages";
import { useBrowserSignIn } from "@/lib/sign-in/use-browser-sign-in";
import { useSignInWays } from "@/lib/sign-in/ways";

export default function BrowserSignInScreen(): ReactElement {
  const { open, finish, isFinishing, problem } = useBrowserSignIn();
  const [address, setAddress] = useState("");
  if (!useSignInWays().includes("browser")) return <Redirect href="/sign-in" />;

  return (
    <Screen
      title="Sign in"
      footer={
        <Button
          label="Finish signing in"
          isBusy={isFinishing}
          onPress={() => finish(address)}
        />
      }
    >
      <Section title="Step 1">
        <Text>
          Sign in on Riot's page. Google, Apple and passkeys work there.
        </Text>
        <Button
          variant="secondary"
          icon="open-in-new"
          label="Open Riot's page"
          onPress={open}
        />
      </Section>
      <Section title="Step 2">
        <Text>
          You will end on a “localhost” page that does not load. That is
          expected. Copy its address, from the address bar or the share button,
          and close the browser.
        </Text>
      </Section>
      <Section title="Step 3">
        <Field
          label="Paste the address here"
          value={address}
          error={problem}
          onChangeText={setAddress}
          onSubmitEditing={() => finish(address)}
          placeholder="localhost/redirect?code=…"
          inputMode="url"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <Button
          variant="secondary"
          icon="content-paste"
          label="Paste"
          onPress={() => getStringAsync().then(setAddress, showFailure)}
        />
      </Section>
    </Screen>
  );
}
