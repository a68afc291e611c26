import type { ReactElement } from "react";
import { View } from "react-native";

import { StatusBar } from "expo-status-bar";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import StoreScreen from "@/components/store/StoreScreen";
import { IsTabContext } from "@/components/TabPage";
import { IsFirstPaintContext, useUncover } from "@/lib/runtime/first-paint";

/** A browser reports no metrics, and without any the provider waits a frame. */
const METRICS = initialWindowMetrics ?? {
  frame: { x: 0, y: 0, width: 0, height: 0 },
  insets: { top: 0, right: 0, bottom: 0, left: 0 },
};

/** The Store, for the eye alone: touches and screen readers go to the one beneath. */
export default function StoreCover(): ReactElement {
  useUncover();
  return (
    <View
      aria-hidden
      className="absolute inset-0"
      style={{ pointerEvents: "none" }}
    >
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={METRICS}>
        <IsFirstPaintContext value>
          <IsTabContext value>
            <StoreScreen />
          </IsTabContext>
        </IsFirstPaintContext>
      </SafeAreaProvider>
    </View>
  );
}
