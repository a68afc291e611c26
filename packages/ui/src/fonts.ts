/** Family names, equal to the PostScript names in the font files. */
export const fonts = {
  regular: "IBMPlexSans-Regular",
  medium: "IBMPlexSans-Medium",
  icons: "MaterialDesignIcons",
} as const;
