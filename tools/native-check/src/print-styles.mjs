// Prints the app's CSS as a phone gets it. It runs in plain Node, as Metro does,
// since Tailwind misreads its TypeScript config under tsx.
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";

const require = createRequire(import.meta.url);
const tailwind = require("@tailwindcss/postcss");
const postcss = require("postcss");
const { compile } = require("react-native-css/compiler");

const from = "src/globals.css";
const { css } = await postcss(tailwind({ optimize: true })).process(
  readFileSync(from, "utf8"),
  { from },
);
console.log(JSON.stringify(compile(css).stylesheet().s));
