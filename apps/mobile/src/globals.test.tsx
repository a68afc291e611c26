import { fireEvent, render, screen } from "@testing-library/react-native";
import { compile } from "react-native-css/compiler";
import { Pressable } from "react-native-css/components";
import { StyleCollection } from "react-native-css/native";

const {
  stylesFamily,
} = require("../../../node_modules/react-native-css/dist/commonjs/native/styles");

const CSS = ".box { opacity: 1 } .box:active { opacity: 0.5 }";

afterEach(() => jest.restoreAllMocks());

test("in a release, a view follows its classes and is not held after it unmounts", () => {
  jest.replaceProperty(process.env, "NODE_ENV", "production");
  const forget = jest.spyOn(stylesFamily, "clear");
  StyleCollection.inject(compile(CSS).stylesheet());
  render(<Pressable testID="box" className="box" />);
  expect(screen.getByTestId("box")).toHaveStyle({ opacity: 1 });
  expect(forget).toHaveBeenCalled();
  fireEvent(screen.getByTestId("box"), "pressIn");
  expect(screen.getByTestId("box")).toHaveStyle({ opacity: 0.5 });
  screen.unmount();
  expect(StyleCollection.styles("box").observers.size).toBe(0);
});
