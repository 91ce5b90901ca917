import { fireEvent, screen } from "@testing-library/react-native";
import { KeyboardController } from "react-native-keyboard-controller";
import { fillField, pressButton, renderNewResponse, runAndSettle } from "@/test/render-app";
import { LOCATION_SURVEY, TWO_PAGE_SURVEY } from "@/test/surveys";

async function renderTypedLatitude() {
  await renderNewResponse(LOCATION_SURVEY);
  await pressButton("Type coordinates");
  await fillField("Latitude", "52.73");
}

function pressScrim() {
  return runAndSettle(() =>
    fireEvent.press(screen.getByTestId("sheet-scrim", { includeHiddenElements: true })),
  );
}

test("a tap above a sheet keeps the typed text while the keyboard is open", async () => {
  await renderTypedLatitude();
  jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

  await pressScrim();

  expect(screen.getByLabelText("Latitude")).toHaveDisplayValue("52.73");
});

test("a tap above a sheet closes it while the keyboard is closed", async () => {
  await renderTypedLatitude();

  await pressScrim();

  expect(screen.queryByLabelText("Latitude")).not.toBeOnTheScreen();
});

// The window is 640 dp high. A keyboard takes 300 dp of it and, at 200%, the header 180 dp and a field 80 dp.
test.each([
  [1, 149],
  [2, 64],
])("at font scale %i the caret stays %i dp above the keyboard", async (fontScale, expectedOffsetDp) => {
  await renderNewResponse(TWO_PAGE_SURVEY, { getFontScale: () => fontScale });

  expect(screen.UNSAFE_getAllByProps({ mode: "layout" }).at(-1).props.bottomOffset).toBe(expectedOffsetDp);
});

test("an answer's field offers no autofill", async () => {
  await renderNewResponse(TWO_PAGE_SURVEY);

  expect(screen.getByLabelText("Site name")).toHaveProp("autoComplete", "off");
});
