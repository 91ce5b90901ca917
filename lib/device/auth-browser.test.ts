import { AppState, Linking, Platform } from "react-native";
import appConfig from "@/app.config";
import { replaceNativeModule } from "@/test/native-modules";

const AUTHORIZATION_URL = "https://surveys.example.org/auth/sso";
const REDIRECT_URL = "cairnfield://sso?code=abc";

// The real expo-web-browser runs on a fake native module. On Android it listens to React Native's events.
const nativeModule = {};
replaceNativeModule("ExpoWebBrowser", nativeModule);
const { expoAuthBrowser } = jest.requireActual("./auth-browser");

function mockIosBrowser() {
  let finishSession;
  nativeModule.openAuthSessionAsync = jest.fn(() => new Promise((resolve) => (finishSession = resolve)));
  return {
    redirectTo: (url) => finishSession({ type: "success", url }),
    closeBrowser: () => finishSession({ type: "cancel", url: null }),
  };
}

function mockAndroidBrowser() {
  nativeModule.openBrowserAsync = async () => ({ type: "opened" });
  const resumeApp = () => jest.mocked(AppState.addEventListener).mock.lastCall[1]("active");
  return {
    redirectTo: (url) => {
      jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url });
      resumeApp();
    },
    closeBrowser: resumeApp,
  };
}

const mockBrowser = Platform.select({ ios: mockIosBrowser, android: mockAndroidBrowser });

test("uses the app's scheme in the redirect URL", () => {
  expect(expoAuthBrowser.redirectUrl).toBe(`${appConfig.scheme}://sso`);
});

test("resolves to the full redirect URL", async () => {
  const { redirectTo } = mockBrowser();
  const result = expoAuthBrowser.openAuthSession(AUTHORIZATION_URL);

  redirectTo(REDIRECT_URL);

  expect(await result).toBe(REDIRECT_URL);
});

test("resolves to undefined when the user closes the browser", async () => {
  const { closeBrowser } = mockBrowser();
  const result = expoAuthBrowser.openAuthSession(AUTHORIZATION_URL);

  closeBrowser();

  expect(await result).toBeUndefined();
});

if (Platform.OS === "ios") {
  test("requests a session that shares no cookies with Safari", () => {
    mockIosBrowser();

    void expoAuthBrowser.openAuthSession(AUTHORIZATION_URL);

    expect(nativeModule.openAuthSessionAsync).toHaveBeenCalledWith(AUTHORIZATION_URL, "cairnfield://sso", {
      preferEphemeralSession: true,
    });
  });
}
