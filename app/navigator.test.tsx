import { screen } from "@testing-library/react-native";
import { ScreenStackItem } from "react-native-screens";
import { renderNewResponse } from "@/test/render-app";

test("limits the back swipe to the screen's edge", async () => {
  await renderNewResponse();

  const formScreen = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1);

  expect(formScreen.props.fullScreenSwipeEnabled).toBe(false);
});
