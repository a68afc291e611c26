import { colors } from "@companion/ui/colors";
import { fonts } from "@companion/ui/fonts";

export default {
  theme: {
    colors: { ...colors, transparent: "transparent", scrim: "#000000b3" },
    // Each weight is a family of its own, as Android needs for a custom font.
    fontFamily: { plex: fonts.regular, "plex-medium": fonts.medium },
    fontSize: {
      caption: "0.75rem",
      small: "0.875rem",
      body: "1rem",
      heading: "1.25rem",
      title: "1.75rem",
      display: "2.125rem",
    },
  },
};
