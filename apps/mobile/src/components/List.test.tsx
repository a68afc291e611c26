import { Text } from "react-native";

import { act, render, screen } from "@testing-library/react-native";

import List from "./List";

const list = (rows) => (
  <List data={rows} renderItem={({ item }) => <Text>{item}</Text>} />
);

test("a row's size that arrives after the list has shrunk is ignored", () => {
  render(list(["Ion", "Oni", "Prime"]));
  let cell = screen.getByText("Prime");
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;

  screen.rerender(list(["Ion"]));
  act(() => onLayout({ nativeEvent: { layout: { width: 390, height: 72 } } }));

  expect(screen.getByText("Ion")).toBeOnTheScreen();
  expect(screen.queryByText("Prime")).toBeNull();
});
