import { useCallback, useState, type ReactElement } from "react";
import { Platform, View } from "react-native";

import { EndFirstPaintContext } from "@/lib/runtime/first-paint";

import FirstPaint from "./FirstPaint";
import Launch from "./Launch";

/** A phone attaches its screens and pictures a few frames after React draws them. */
const OVERLAP = 120;

/**
 * Loading and building the navigators takes longer than drawing the store. So
 * the saved store is drawn first, and the router is then built beneath it.
 */
export default function Root(): ReactElement {
  const [routes, setRoutes] = useState<ReactElement>();
  const [isRouted, setIsRouted] = useState(false);
  const loadRoutes = useCallback(async () => {
    const { App } = await import("expo-router/build/qualified-entry");
    setRoutes(<App />);
  }, []);
  const endFirstPaint = useCallback(() => {
    if (Platform.OS === "web") setIsRouted(true);
    else setTimeout(() => setIsRouted(true), OVERLAP);
  }, []);

  return (
    <View className="bg-background flex-1">
      <EndFirstPaintContext value={endFirstPaint}>
        {routes}
      </EndFirstPaintContext>
      {!isRouted && (
        <Launch>
          <FirstPaint onDone={loadRoutes} />
        </Launch>
      )}
    </View>
  );
}
