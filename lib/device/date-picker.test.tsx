import { fireEvent, render, screen } from "@testing-library/react-native";
import { NativeModules, Platform } from "react-native";
import { flushPromises } from "@/test/fake-clock";

// The real library runs on both platforms. On Android it needs these native modules before it loads.
const androidModule = { open: jest.fn() };
for (const name of ["RNCDatePicker", "RNCTimePicker", "RNCMaterialDatePicker", "RNCMaterialTimePicker"]) {
  NativeModules[name] = androidModule;
}
const { NativeDatePicker } = jest.requireActual("./date-picker");

function renderPicker({ mode = "date", value = "2027-06-18" } = {}) {
  const pickedValues = [];
  let closeAndroidDialog;
  androidModule.open.mockReturnValue(new Promise((resolve) => (closeAndroidDialog = resolve)));
  render(
    <NativeDatePicker
      mode={mode}
      value={value}
      language="en"
      onChange={(pickedValue) => pickedValues.push(pickedValue)}
      onClose={jest.fn()}
    />,
  );

  const nativePicker = Platform.select({
    ios: {
      getOptions: () => ({ ...screen.root.props, value: screen.root.props.date }),
      pickInstant: (timestamp) =>
        fireEvent(screen.root, "change", { nativeEvent: { timestamp, utcOffset: 0 } }),
    },
    android: {
      getOptions: () => androidModule.open.mock.lastCall[0],
      pickInstant: (timestamp) => closeAndroidDialog({ action: "dateSetAction", timestamp, utcOffset: 0 }),
    },
  });
  return { ...nativePicker, pickedValues };
}

test("opens on the given day in UTC", () => {
  const { getOptions } = renderPicker();

  expect(getOptions()).toMatchObject({ value: Date.UTC(2027, 5, 18, 12), timeZoneName: "UTC" });
});

test.each([0, 12, 23])("reports the day that was picked at hour %i as YYYY-MM-DD", async (hour) => {
  const { pickInstant, pickedValues } = renderPicker();

  pickInstant(Date.UTC(2028, 1, 29, hour));
  await flushPromises();

  expect(pickedValues).toEqual(["2028-02-29"]);
});

test.each(["00:00", "23:59"])("opens on the time %s in UTC", (value) => {
  const options = renderPicker({ mode: "time", value }).getOptions();

  expect(new Date(options.value).toISOString()).toContain(`T${value}:00`);
  expect(options.timeZoneName).toBe("UTC");
});

test.each(["00:05", "12:00", "23:59"])("reports the picked time %s as HH:mm", async (time) => {
  const { pickInstant, pickedValues } = renderPicker({ mode: "time", value: "09:30" });

  pickInstant(Date.parse(`2001-01-15T${time}:00Z`));
  await flushPromises();

  expect(pickedValues).toEqual([time]);
});

test("leaves the 12/24-hour format to the device", () => {
  const options = renderPicker({ mode: "time", value: "09:30" }).getOptions();

  expect(options.locale).toBeUndefined();
  expect(options.is24Hour).toBeUndefined();
});

if (Platform.OS === "android") {
  test("logs a dialog that cannot open", async () => {
    const warnSpy = jest.spyOn(console, "warn").mockImplementation();
    const error = new Error("not attached to an Activity");
    androidModule.open.mockRejectedValueOnce(error);

    renderPicker();
    await flushPromises();

    expect(warnSpy).toHaveBeenCalledWith("opening the date dialog failed", error);
  });
}
