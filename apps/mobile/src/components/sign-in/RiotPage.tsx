import { useState, type ReactElement } from "react";
import { View } from "react-native";

import { WebView } from "react-native-webview";

import { colors } from "@companion/ui/colors";
import { goBack } from "@/components/Header";
import Icon from "@/components/Icon";
import Loading from "@/components/Loading";
import Text from "@/components/Text";
import { useSync } from "@/lib/runtime/use-runtime";
import { useWebViewSignIn } from "@/lib/sign-in/use-web-view-sign-in";

/** Riot's own page, under the name of its host. No script is put into it. */
export default function RiotPage(): ReactElement {
  const { userAgent } = useSync().ports;
  const { url, catchAnswer, pageFailed } = useWebViewSignIn(goBack);
  const [address, setAddress] = useState<string>();
  if (!url) return <Loading label="Signing in…" />;

  return (
    <>
      <View className="gap-0.5 px-5 pb-2">
        <View className="flex-row items-center gap-1.5">
          <Icon name="lock" tone="muted" size={14} />
          <Text size="small" medium className="shrink">
            {new URL(address ?? url).host}
          </Text>
        </View>
        <Text size="small" tone="accent-ink" maxFontSizeMultiplier={1.3}>
          Tick “Stay signed in”, so that alerts keep working.
        </Text>
      </View>
      <WebView
        source={{ uri: url }}
        applicationNameForUserAgent={userAgent}
        // Any address off this list would be handed to another app, unchecked.
        originWhitelist={["*"]}
        setSupportMultipleWindows={false}
        webviewDebuggingEnabled={false}
        style={{ backgroundColor: colors.background }}
        onShouldStartLoadWithRequest={({ url: next }) =>
          !catchAnswer(next) && /^(https:|about:|blob:)/.test(next)
        }
        // Android lets a load through when the answer above takes over 250 ms.
        onNavigationStateChange={({ url: next }) => {
          if (!catchAnswer(next) && next.startsWith("https://"))
            setAddress(next);
        }}
        onError={({ nativeEvent }) => pageFailed(nativeEvent.url ?? "")}
      />
    </>
  );
}
