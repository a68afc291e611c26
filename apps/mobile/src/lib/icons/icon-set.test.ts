import allGlyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";

import { GLYPHS } from "./icon-set";

test("each icon has the code point that the font gives its name", () => {
  expect(GLYPHS).toEqual(
    Object.fromEntries(
      Object.keys(GLYPHS).map((name) => [name, allGlyphs[name]]),
    ),
  );
});
