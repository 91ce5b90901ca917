const CANCELED_RESULT = { canceled: true, assets: null };

/** The upright size and format of each image in temporary storage. */
const imagesByUri = new Map();
const unreleasedObjects = new Set();
const nativeResults = {};

function createSharedObject(members) {
  const sharedObject = { ...members, release: () => unreleasedObjects.delete(sharedObject) };
  unreleasedObjects.add(sharedObject);
  return sharedObject;
}

function createNativeImage(size) {
  return createSharedObject({
    ...size,
    saveAsync: async ({ format }) => {
      imagesByUri.set("file:///cache/converted", { ...size, format });
      return { uri: "file:///cache/converted", ...size };
    },
  });
}

function createNativeContext(uri) {
  const { width, height, isCorrupt } = imagesByUri.get(uri);
  let scale = 1;
  return createSharedObject({
    resize: (size) => (scale = size.width ? size.width / width : size.height / height),
    renderAsync: async () => {
      if (isCorrupt) throw new Error("Loading bitmap failed");
      return createNativeImage({ width: Math.round(width * scale), height: Math.round(height * scale) });
    },
  });
}

// The real libraries need these native modules before they load.
globalThis.expo.modules.ExpoImageManipulator = { manipulate: createNativeContext };
globalThis.expo.modules.ExponentImagePicker = {
  launchCameraAsync: async () => nativeResults.camera,
  launchImageLibraryAsync: async () => nativeResults.gallery,
  getPendingResultAsync: async () => nativeResults.pending,
};
const photoPicker = jest
  .requireActual("./photo-picker")
  .createExpoPhotoPicker((uri) => imagesByUri.delete(uri));

function storeOriginal({ width = 4032, height = 3024, mimeType = "image/jpeg", isCorrupt = false } = {}) {
  imagesByUri.set("file:///cache/original", { width, height, isCorrupt });
  // The picker reports 0 for a size that it cannot read.
  return { canceled: false, assets: [{ uri: "file:///cache/original", width: 0, height: 0, mimeType }] };
}

beforeEach(() => {
  imagesByUri.clear();
  unreleasedObjects.clear();
  Object.assign(nativeResults, { camera: CANCELED_RESULT, gallery: CANCELED_RESULT, pending: null });
});

test.each([
  [4032, 3024, 2048, 1536],
  [3024, 4032, 1536, 2048],
  [3000, 3000, 2048, 2048],
  [800, 600, 800, 600],
])("saves a %i×%i photo at %i×%i", async (width, height, expectedWidth, expectedHeight) => {
  nativeResults.camera = storeOriginal({ width, height });

  const photo = await photoPicker.pickPhoto("camera");

  expect(imagesByUri.get(photo.uri)).toMatchObject({ width: expectedWidth, height: expectedHeight });
});

test.each([
  ["image/jpeg", "jpeg"],
  ["image/heic", "jpeg"],
  ["image/png", "png"],
  ["image/webp", "png"],
])("saves an %s from the gallery as %s", async (mimeType, expectedFormat) => {
  nativeResults.gallery = storeOriginal({ mimeType });

  const photo = await photoPicker.pickPhoto("gallery");

  expect(photo.mime).toBe(`image/${expectedFormat}`);
  expect(imagesByUri.get(photo.uri).format).toBe(expectedFormat);
});

test.each(["camera", "gallery"])("resolves to undefined when the %s is cancelled", async (source) => {
  expect(await photoPicker.pickPhoto(source)).toBeUndefined();
});

test("leaves only the converted file behind", async () => {
  nativeResults.camera = storeOriginal();

  const photo = await photoPicker.pickPhoto("camera");

  expect([...imagesByUri.keys()]).toEqual([photo.uri]);
  expect(unreleasedObjects.size).toBe(0);
});

test("keeps a gallery file that the picker did not copy", async () => {
  const uri = "content://com.example.documents/document/7";
  imagesByUri.set(uri, { width: 800, height: 600 });
  nativeResults.gallery = { canceled: false, assets: [{ uri, type: null }] };

  await photoPicker.pickPhoto("gallery");

  expect(imagesByUri.has(uri)).toBe(true);
});

test("leaves nothing behind when the photo cannot be decoded", async () => {
  nativeResults.gallery = storeOriginal({ isCorrupt: true });

  await expect(photoPicker.pickPhoto("gallery")).rejects.toThrow("Loading bitmap failed");

  expect(imagesByUri.size).toBe(0);
  expect(unreleasedObjects.size).toBe(0);
});

test("converts a pending photo", async () => {
  nativeResults.pending = storeOriginal();

  const photo = await photoPicker.recoverPendingPhoto();

  expect(imagesByUri.get(photo.uri)).toEqual({ width: 2048, height: 1536, format: "jpeg" });
});

test("recovers nothing when no result is pending", async () => {
  expect(await photoPicker.recoverPendingPhoto()).toBeUndefined();
});

test("rejects when the pending result is an error", async () => {
  nativeResults.pending = { code: "ERR_FAILED_TO_PICK_MEDIA", message: "no data" };

  await expect(photoPicker.recoverPendingPhoto()).rejects.toThrow("ERR_FAILED_TO_PICK_MEDIA");
});
