import type { ReactElement } from "react";

import { DarkTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import Launch from "@/components/shell/Launch";
import RootStack from "@/components/shell/RootStack";

export { default as ErrorBoundary } from "@/components/shell/CrashScreen";

export default function RootLayout(): ReactElement {
  return (
    <ThemeProvider value={DarkTheme}>
      <StatusBar style="light" />
      <Launch>
        <RootStack />
      </Launch>
    </ThemeProvider>
  );
}
