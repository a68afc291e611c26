import "@expo/metro-runtime";
import "@/globals.css";
// These two run at the top level, since the system may start the app with no screen.
import "@/lib/alerts/background-task";
import "@/lib/glance/register-widget";

import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import Root from "@/components/shell/Root";
import { openRealSync } from "@/lib/runtime/runtime";

// Storage opens while React loads. Its next caller tries again if this fails.
openRealSync().catch(() => {});

void preventAutoHideAsync();

registerRootComponent(Root);
