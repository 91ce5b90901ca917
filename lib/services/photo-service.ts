import { z } from "zod";
import type { SettingRepository } from "@/lib/db/repositories/setting-repository";
import type { CapturedFile } from "@/lib/device/file-store";
import type { PhotoPicker, PhotoSource } from "@/lib/device/photo-picker";

const photoRequestSchema = z.object({
  accountId: z.string(),
  surveyId: z.string(),
  responseId: z.string().optional(),
  pendingPhotoPath: z.object({ name: z.string(), rowId: z.string().optional() }),
});

/** The form to reopen and the question that asked for the photo. */
type PhotoRequest = z.infer<typeof photoRequestSchema>;

interface PhotoDependencies {
  photoPicker: PhotoPicker;
  settingRepository: SettingRepository;
}

/** Android may kill the app while the camera is open, so each request is stored until it is answered. */
export class PhotoService {
  constructor(private readonly dependencies: PhotoDependencies) {}

  async pickPhoto(source: PhotoSource, request: PhotoRequest): Promise<CapturedFile | undefined> {
    const { photoPicker, settingRepository } = this.dependencies;
    await settingRepository.setSetting("photoRequest", JSON.stringify(request));
    try {
      return await photoPicker.pickPhoto(source);
    } finally {
      // Rejecting here would lose the photo, while a leftover request only reopens the form once.
      await settingRepository
        .deleteSetting("photoRequest")
        .catch((error: unknown) => console.warn("deleting the photo request failed", error));
    }
  }

  /** Removes and returns the request that was left unanswered, if any. */
  async takeInterruptedRequest(): Promise<PhotoRequest | undefined> {
    const setting = await this.dependencies.settingRepository.deleteSetting("photoRequest");
    return setting === undefined ? undefined : photoRequestSchema.parse(JSON.parse(setting));
  }
}
