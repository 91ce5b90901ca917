import { render, screen } from "@testing-library/react-native";
import { Platform, Text } from "react-native";
import { ActivityGuard } from "./activity-guard";

const mockReloadReasons = [];
jest.mock("expo", () => ({ reloadAppAsync: async (reason) => void mockReloadReasons.push(reason) }));

test("a second mount reloads the app on Android only", () => {
  const app = (
    <ActivityGuard>
      <Text>App</Text>
    </ActivityGuard>
  );
  render(app).unmount();

  render(app);

  expect({ reloadCount: mockReloadReasons.length, isShown: screen.queryByText("App") !== null }).toEqual(
    Platform.select({ android: { reloadCount: 1, isShown: false }, ios: { reloadCount: 0, isShown: true } }),
  );
});
