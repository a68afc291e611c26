/** @type {import("prettier").Config} */
export default {
  plugins: [
    "@ianvs/prettier-plugin-sort-imports",
    "prettier-plugin-tailwindcss",
  ],
  importOrder: [
    "<BUILTIN_MODULES>",
    "",
    "^(react|react-native|next(/.*)?)$",
    "",
    "<THIRD_PARTY_MODULES>",
    "",
    "^@companion/",
    "^@/",
    "",
    "^[.]",
  ],
};
