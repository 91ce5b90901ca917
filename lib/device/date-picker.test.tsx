import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { flushPromises } from "@/test/fake-clock";

// The real library runs on both platforms. On Android it needs these native modules before it loads.
const androidModule = { open: jest.fn() };
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = androidModule;
}
const { NativeDatePicker } = jest.requireActual("./date-picker");

function renderPicker() {
  const pickedDates = [];
  let closeAndroidDialog;
  androidModule.open.mockReturnValue(new Promise((resolve) => (closeAndroidDialog = resolve)));
  render(
    <NativeDatePicker
      value="2027-06-18"
      language="en"
      onChange={(date) => pickedDates.push(date)}
      onClose={jest.fn()}
    />,
  );

  const nativePicker = Platform.select({
    ios: {
      getOptions: () => ({ ...screen.root.props, value: screen.root.props.date }),
      pickDate: (timestamp) => fireEvent(screen.root, "change", { nativeEvent: { timestamp, utcOffset: 0 } }),
    },
    android: {
      getOptions: () => androidModule.open.mock.lastCall[0],
      pickDate: (timestamp) => closeAndroidDialog({ action: "dateSetAction", timestamp, utcOffset: 0 }),
    },
  });
  return { ...nativePicker, pickedDates };
}

test("opens on the given day in UTC", () => {
  const { getOptions } = renderPicker();

  expect(getOptions()).toMatchObject({ value: Date.UTC(2027, 5, 18, 12), timeZoneName: "UTC" });
});

test.each([0, 12, 23])("reports the day that was picked at hour %i as YYYY-MM-DD", async (hour) => {
  const { pickDate, pickedDates } = renderPicker();

  pickDate(Date.UTC(2028, 1, 29, hour));
  await flushPromises();

  expect(pickedDates).toEqual(["2028-02-29"]);
});
