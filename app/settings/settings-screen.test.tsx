import { screen } from "@testing-library/react-native";
import { COLOR_SCHEMES } from "@/constants/color-scheme-options";
import { pressButton, pressControl, renderApp } from "@/test/render-app";
import { createServiceFixture } from "@/test/service-fixture";

async function openSettings(fixture) {
  await renderApp(fixture.device);
  await pressButton(/^(Settings|Ajustes)$/);
  return fixture;
}

async function renderSettings() {
  return openSettings(await createServiceFixture());
}

async function chooseOption(settingName: string, optionName: string | RegExp) {
  await pressButton(new RegExp(`^${settingName},`));
  await pressControl("radio", optionName);
  await pressButton(/^(Close|Cerrar)$/);
}

test("changes the language at once", async () => {
  await renderSettings();

  await chooseOption("Language", "Español");

  expect(screen.getByText("Tamaño del texto")).toBeOnTheScreen();
});

test("keeps a setting after a restart", async () => {
  const fixture = await renderSettings();
  await chooseOption("Language", "Español");
  screen.unmount();

  await openSettings(fixture);

  expect(screen.getByText("Tamaño del texto")).toBeOnTheScreen();
});

test("multiplies the text size", async () => {
  await renderSettings();

  await chooseOption("Text size", "150%");

  expect(screen.getByText("Units")).toHaveStyle({ fontSize: 24 });
});

test.each([
  ["Blue", COLOR_SCHEMES.blue.dark, "dark"],
  [/^Sunlight/, COLOR_SCHEMES.sunlight.light, "light"],
])(
  "the dark theme with the scheme %s colours the app and the system's controls",
  async (schemeName, colors, systemScheme) => {
    const { system } = await renderSettings();

    await chooseOption("Theme", "Dark");
    await chooseOption("Colour scheme", schemeName);

    expect(screen.getByText("Metric")).toHaveStyle({ color: colors.secondaryText });
    expect(system.colorScheme).toBe(systemScheme);
  },
);

test("shows the default accuracy threshold in the chosen units", async () => {
  await renderSettings();

  await chooseOption("Units", /^Imperial/);

  expect(screen.getByText("33 ft")).toBeOnTheScreen();
});

test.each([
  [10, "Increase", 11],
  [100, "Increase", 100],
  [1, "Decrease", 1],
])("a threshold of %i m and %s give %i m", async (accuracyThresholdM, action, expectedThresholdM) => {
  const fixture = await createServiceFixture();
  await fixture.preferenceService.updatePreferences({ accuracyThresholdM });
  await openSettings(fixture);

  for (const name of [/^Location accuracy/, new RegExp(`^${action}`), "Done"]) await pressButton(name);

  expect(screen.getByText(`${expectedThresholdM} m`)).toBeOnTheScreen();
});

test("sends a waiting response when Wi-Fi only is turned off", async () => {
  const fixture = await createServiceFixture();
  await fixture.preferenceService.updatePreferences({ isWifiOnly: true });
  fixture.network.setCellular(true);
  await fixture.submitResponse();
  await openSettings(fixture);

  await pressControl("switch", "Sync on Wi-Fi only");

  expect(fixture.api.listStoredResponses()).toHaveLength(1);
});

test("clears downloaded data after a confirmation", async () => {
  await renderSettings();

  await pressButton("Clear downloaded data, 1 kB");
  await pressButton("Clear data");

  expect(await screen.findByText("0 kB")).toBeOnTheScreen();
});

test("shows the app's version", async () => {
  await renderSettings();

  expect(screen.getByText("Cairnfield 1.2.3 · cloud.example")).toBeOnTheScreen();
});
