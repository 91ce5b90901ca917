import { replaceNativeModule } from "@/test/native-modules";

/** A native permission. A prompt is shown only while `status` is undetermined, and sets it to `userChoice`. */
function createNativePermission() {
  const permission = {
    getResponse: async () => ({
      status: permission.status,
      granted: permission.status === "granted",
      android: permission.android,
      ios: permission.ios,
    }),
    requestPermission: () => {
      permission.requestCount += 1;
      if (permission.status === "undetermined") permission.status = permission.userChoice;
      return permission.getResponse();
    },
  };
  return permission;
}

// The real libraries need these native modules before they load.
const nativePermissions = {
  camera: createNativePermission(),
  microphone: createNativePermission(),
  location: createNativePermission(),
};
globalThis.expo.modules.ExponentImagePicker = {
  getCameraPermissionsAsync: nativePermissions.camera.getResponse,
  requestCameraPermissionsAsync: nativePermissions.camera.requestPermission,
};
globalThis.expo.modules.ExpoAudio = {
  AudioPlayer: jest.fn(),
  AudioRecorder: jest.fn(),
  getRecordingPermissionsAsync: nativePermissions.microphone.getResponse,
  requestRecordingPermissionsAsync: nativePermissions.microphone.requestPermission,
};
replaceNativeModule("ExpoLocation", {
  getForegroundPermissionsAsync: nativePermissions.location.getResponse,
  requestForegroundPermissionsAsync: nativePermissions.location.requestPermission,
});
const { expoPermissions } = jest.requireActual("./permissions");

beforeEach(() => {
  for (const permission of Object.values(nativePermissions)) {
    Object.assign(permission, {
      status: "undetermined",
      userChoice: undefined,
      android: undefined,
      ios: undefined,
      requestCount: 0,
    });
  }
});

describe.each(["camera", "microphone", "location"])("%s", (name) => {
  test.each(["granted", "denied", "undetermined"])("reads the status %s", async (status) => {
    nativePermissions[name].status = status;

    expect(await expoPermissions.getStatus(name)).toBe(status);
  });

  test.each(["granted", "denied"])("returns the user's choice %s", async (userChoice) => {
    nativePermissions[name].userChoice = userChoice;

    expect(await expoPermissions.requestPermission(name)).toBe(userChoice);
  });

  test("makes no native request once granted", async () => {
    nativePermissions[name].status = "granted";

    expect(await expoPermissions.requestPermission(name)).toBe("granted");
    expect(nativePermissions[name].requestCount).toBe(0);
  });
});

test.each([
  ["coarse", 1],
  ["fine", 0],
])("with Android's %s location granted, makes %d native requests", async (accuracy, expectedRequestCount) => {
  Object.assign(nativePermissions.location, { status: "granted", android: { accuracy } });

  await expoPermissions.requestPermission("location");

  expect(nativePermissions.location.requestCount).toBe(expectedRequestCount);
});

test.each([
  [{ ios: { accuracy: "reduced" } }, true],
  [{ ios: { accuracy: "full" } }, false],
  [{ android: { accuracy: "coarse" } }, false],
])("with %j, isPreciseLocationOff resolves to %s", async (details, expectedResult) => {
  Object.assign(nativePermissions.location, { status: "granted", ...details });

  expect(await expoPermissions.isPreciseLocationOff()).toBe(expectedResult);
});
