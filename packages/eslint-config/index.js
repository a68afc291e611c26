import js from "@eslint/js";
import reactHooks from "eslint-plugin-react-hooks";
import globals from "globals";
import tseslint from "typescript-eslint";

import { borders } from "./borders.js";
import { phone } from "./phone.js";

export default [
  {
    ignores: [
      "**/{dist,.next,.expo,.turbo,.data}/",
      "apps/mobile/{ios,android}/",
      "**/{next,expo}-env.d.ts",
    ],
  },
  js.configs.recommended,
  ...tseslint.configs.recommended,
  { ...reactHooks.configs.flat.recommended, files: ["apps/**/*.{ts,tsx}"] },
  {
    rules: {
      eqeqeq: ["error", "smart"],
      "@typescript-eslint/no-unused-vars": [
        "error",
        { argsIgnorePattern: "^_", ignoreRestSiblings: true },
      ],
      // Metro loads assets, and native modules that may be absent, this way.
      "@typescript-eslint/no-require-imports": "off",
    },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["**/*.test.*", "apps/mobile/test/**"],
    rules: {
      "@typescript-eslint/explicit-function-return-type": [
        "error",
        { allowExpressions: true },
      ],
    },
  },
  {
    // Tokens pass through this code, so it has no logging at all.
    files: ["apps/mobile/src/**", "packages/{core,riot,sync}/**"],
    rules: { "no-console": "error" },
  },
  {
    files: ["**/*.{js,mjs,cjs}"],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  ...borders,
  phone,
];
