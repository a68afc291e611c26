import { useEffect, type ReactElement, type ReactNode } from "react";
import { Platform } from "react-native";

import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";

import { fonts } from "@companion/ui/fonts";
import { launch } from "@/lib/runtime/launch";
import { useRuntimeState } from "@/lib/runtime/runtime";
import { RuntimeContext } from "@/lib/runtime/use-runtime";

import CrashScreen from "./CrashScreen";

const FONT_FILES = {
  [fonts.regular]: require("@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf"),
  [fonts.medium]: require("@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf"),
};

/** Draws nothing until the saved store is in memory, then provides the runtime. */
export default function Launch({
  children,
}: {
  children: ReactNode;
}): ReactElement | null {
  const { runtime, failure } = useRuntimeState();
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  // A browser swaps a font in by itself; a phone keeps the one it first drew.
  const canDraw = hasFonts || !!fontError || Platform.OS === "web";
  const isReady = canDraw && !!(runtime ?? failure);

  useEffect(() => void launch(), []);

  if (!isReady) return null;
  if (!runtime) return <CrashScreen error={failure as Error} retry={launch} />;
  return (
    // Keyed, so that nothing of the demo's screens outlives the demo.
    <RuntimeContext key={runtime.demo ? "demo" : "real"} value={runtime}>
      <QueryClientProvider client={runtime.queries}>
        {children}
      </QueryClientProvider>
    </RuntimeContext>
  );
}
