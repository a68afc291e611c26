import type { ReactElement } from "react";
import { View } from "react-native";

import { useMutation } from "@tanstack/react-query";
import { Image } from "expo-image";
import { router } from "expo-router";

import Button from "@/components/Button";
import Icon, { type IconName } from "@/components/Icon";
import Screen from "@/components/Screen";
import Text from "@/components/Text";
import { useRemovalUpkeep } from "@/lib/accounts/use-removal-upkeep";
import { useBackup } from "@/lib/backup/use-backup";
import { enterDemo, leaveDemo } from "@/lib/runtime/launch";
import { useRuntime } from "@/lib/runtime/use-runtime";
import { useSignInWays } from "@/lib/sign-in/ways";

import SignInChoices from "./SignInChoices";

const PROMISES: [IconName, string, string][] = [
  [
    "eye-outline",
    "Read-only",
    "It cannot buy or change anything. Purchases happen in the game.",
  ],
  [
    "lock-outline",
    "Your password stays with Riot",
    "You sign in on Riot's own page.",
  ],
  [
    "information-outline",
    "Unofficial",
    "Riot Games does not endorse this app.",
  ],
];

export default function WelcomeScreen(): ReactElement {
  const { demo } = useRuntime();
  const isDemoTheOnlyWay = useSignInWays().length === 0 && !demo;
  const toggleDemo = useMutation({ mutationFn: demo ? leaveDemo : enterDemo });
  const { importFile, importProgress } = useBackup();
  useRemovalUpkeep();
  return (
    <Screen>
      <View className="grow justify-center gap-5 py-6">
        <Image
          source={require("../../../assets/mark.png")}
          accessibilityLabel=""
          style={{ width: 128, height: 128, margin: -32, marginBottom: -28 }}
        />
        <View className="gap-1">
          <Text
            role="heading"
            size="display"
            medium
            maxFontSizeMultiplier={1.3}
          >
            Companion Tracker
          </Text>
          <Text tone="muted">
            Your VALORANT store, matches and skin alerts, without launching the
            game.
          </Text>
        </View>
        {PROMISES.map(([icon, title, detail]) => (
          <View key={title} className="flex-row gap-3">
            <Icon name={icon} tone="accent-ink" size={22} />
            <View className="flex-1">
              <Text medium>{title}</Text>
              <Text size="small" tone="muted">
                {detail}
              </Text>
            </View>
          </View>
        ))}
      </View>
      <SignInChoices />
      <Button
        variant={isDemoTheOnlyWay ? "primary" : "secondary"}
        label={demo ? "Leave the demo" : "Try the demo"}
        isBusy={toggleDemo.isPending}
        onPress={toggleDemo.mutate}
      />
      <View className="flex-row flex-wrap justify-center">
        {!isDemoTheOnlyWay && (
          <Button
            variant="plain"
            label="Import a backup"
            isBusy={importProgress !== null}
            onPress={importFile}
          />
        )}
        <Button
          variant="plain"
          label="Legal and privacy notice"
          onPress={() => router.push("/legal")}
        />
      </View>
    </Screen>
  );
}
