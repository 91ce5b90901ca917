import { ImageManipulator, SaveFormat, type ImageRef } from "expo-image-manipulator";
import * as ImagePicker from "expo-image-picker";
import type { CapturedFile } from "./file-store";

export type PhotoSource = "camera" | "gallery";

/**
 * Every photo is upright and at most 2048 px on its long edge.
 * It is a JPEG, or a PNG when the original's format allows transparency.
 */
export interface PhotoPicker {
  /** Resolves to undefined when the user cancels. The camera needs its permission first. */
  pickPhoto: (source: PhotoSource) => Promise<CapturedFile | undefined>;
  /** The photo that was picked while Android had killed the app, if any. */
  recoverPendingPhoto: () => Promise<CapturedFile | undefined>;
}

const MAX_LONG_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;
// Android's JPEG encoder turns transparent pixels black, and the manipulator cannot add a background.
const TRANSPARENT_MIME_TYPES = ["image/png", "image/gif", "image/webp"];

// At quality 1 the picker copies the original, so the photo is compressed only once.
const PICKER_OPTIONS: ImagePicker.ImagePickerOptions = { mediaTypes: ["images"], quality: 1 };

async function convertPhoto(asset: ImagePicker.ImagePickerAsset): Promise<CapturedFile> {
  const context = ImageManipulator.manipulate(asset.uri);
  let original: ImageRef | undefined;
  let converted: ImageRef | undefined;
  try {
    // Decoding applies the EXIF orientation, so this is the upright size.
    original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > MAX_LONG_EDGE_PX) {
      context.resize(width >= height ? { width: MAX_LONG_EDGE_PX } : { height: MAX_LONG_EDGE_PX });
    }
    converted = await context.renderAsync();
    const format = TRANSPARENT_MIME_TYPES.includes(asset.mimeType ?? "") ? SaveFormat.PNG : SaveFormat.JPEG;
    const { uri } = await converted.saveAsync({ format, compress: JPEG_QUALITY });
    return { uri, mime: `image/${format}` };
  } finally {
    // A decoded photo holds up to hundreds of megabytes of native memory.
    converted?.release();
    original?.release();
    context.release();
  }
}

/** `deleteOriginal` receives the URI of the picker's temporary full-size copy. */
export function createExpoPhotoPicker(deleteOriginal: (uri: string) => void): PhotoPicker {
  async function convertResult(result: ImagePicker.ImagePickerResult): Promise<CapturedFile | undefined> {
    const asset = result.assets?.[0];
    if (!asset) return undefined;
    try {
      return await convertPhoto(asset);
    } finally {
      // When Android cannot tell a file's type, the picker returns the user's own file instead of a copy.
      if (!asset.uri.startsWith("content:")) deleteOriginal(asset.uri);
    }
  }

  return {
    pickPhoto: async (source) => {
      const launchPicker =
        source === "camera" ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
      return convertResult(await launchPicker(PICKER_OPTIONS));
    },
    recoverPendingPhoto: async () => {
      const result = await ImagePicker.getPendingResultAsync();
      if (!result) return undefined;
      if ("code" in result) throw new Error(`pending picker result is ${result.code}: ${result.message}`);
      return convertResult(result);
    },
  };
}
