import type { Metadata, Viewport } from "next";
import localFont from "next/font/local";
import type { CSSProperties, ReactElement, ReactNode } from "react";

import { colors } from "@companion/ui/colors";

import "./globals.css";

const plex = localFont({
  src: [
    {
      path: "../../../../node_modules/@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf",
      weight: "400",
    },
    {
      path: "../../../../node_modules/@expo-google-fonts/ibm-plex-sans/500Medium/IBMPlexSans_500Medium.ttf",
      weight: "500",
    },
  ],
});

const palette = Object.fromEntries(
  Object.entries(colors).map(([name, value]) => [`--${name}`, value]),
) as CSSProperties;

export const metadata: Metadata = {
  title: "Legal and privacy",
  description: "What the app is, what it keeps, and how to delete it.",
  icons: "data:,",
};

export const viewport: Viewport = {
  colorScheme: "dark",
  themeColor: colors.background,
};

export default function RootLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <html lang="en" className={plex.className} style={palette}>
      <body>{children}</body>
    </html>
  );
}
