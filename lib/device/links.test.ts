import { DeviceEventEmitter, Linking } from "react-native";
import { replaceNativeModule } from "@/test/native-modules";

const SURVEY_URL = "cairnfield://s/ABC?server=https%3A%2F%2Fx.example";

let nativeInitialUrl = null;

// The real expo-linking runs on a native module that stores the last link, as the Swift and Kotlin ones do.
const nativeModule = {
  getLinkingURL: () => nativeInitialUrl,
  clearInitialURL: () => {
    nativeInitialUrl = null;
  },
};
replaceNativeModule("ExpoLinking", nativeModule);
const { expoLinks } = jest.requireActual("./links");

function receiveUrl(url) {
  nativeInitialUrl = url;
  DeviceEventEmitter.emit("url", { url });
}

beforeEach(() => {
  nativeInitialUrl = null;
  DeviceEventEmitter.removeAllListeners("url");
  jest
    .mocked(Linking.addEventListener)
    .mockImplementation((type, listener) => DeviceEventEmitter.addListener(type, listener));
});

test("returns the launch link", async () => {
  receiveUrl(SURVEY_URL);

  expect(await expoLinks.getInitialUrl()).toBe(SURVEY_URL);
});

test("does not return the launch link a second time", async () => {
  receiveUrl(SURVEY_URL);
  await expoLinks.getInitialUrl();

  expect(await expoLinks.getInitialUrl()).toBeUndefined();
});

test("notifies a listener each time the same link is opened", () => {
  const urls = [];
  expoLinks.addUrlListener((url) => urls.push(url));

  receiveUrl(SURVEY_URL);
  receiveUrl(SURVEY_URL);

  expect(urls).toEqual([SURVEY_URL, SURVEY_URL]);
});

test("does not return a link that a listener has received", async () => {
  expoLinks.addUrlListener(() => undefined);

  receiveUrl(SURVEY_URL);

  expect(await expoLinks.getInitialUrl()).toBeUndefined();
});

test("returns a link that came after the listener was removed", async () => {
  const removeListener = expoLinks.addUrlListener(() => undefined);
  removeListener();

  receiveUrl(SURVEY_URL);

  expect(await expoLinks.getInitialUrl()).toBe(SURVEY_URL);
});
