@import "tailwindcss/theme.css" layer(theme);
@import "tailwindcss/preflight.css" layer(base);
@import "tailwindcss/utilities.css" source("./components");
@import "nativewind/theme";
@config "../tailwind.config.ts";

@theme {
  --spacing: 4px;
}

/* A rem is otherwise 14 on a phone and 16 on the web. */
:root {
  font-size: 16px;
}
