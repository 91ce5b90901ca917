import { answersSchema } from "@cairnfield/form-engine";
import { z } from "zod";
import type { ResponseRepository } from "@/lib/db/repositories/response-repository";
import type { SettingRepository } from "@/lib/db/repositories/setting-repository";
import type { Clock } from "@/lib/device/clock";
import type { CapturedFile } from "@/lib/device/file-store";
import type { PhotoPicker, PhotoSource } from "@/lib/device/photo-picker";

const photoRequestSchema = z.object({
  identity: z.object({
    id: z.string(),
    accountId: z.string(),
    surveyId: z.string(),
    surveyVersion: z.number(),
    createdAt: z.string(),
  }),
  path: z.object({ name: z.string(), rowId: z.string().optional() }),
  /** An untouched response has no draft to return to, so the request holds its defaults. */
  draftAnswers: answersSchema,
});

export type PhotoRequest = z.infer<typeof photoRequestSchema>;

interface PhotoDependencies {
  photoPicker: PhotoPicker;
  settingRepository: SettingRepository;
  responseRepository: ResponseRepository;
  clock: Clock;
}

/** Android may kill the app while the camera is open, so each request is stored until it is answered. */
export class PhotoService {
  constructor(private readonly dependencies: PhotoDependencies) {}

  async pickPhoto(source: PhotoSource, request: PhotoRequest): Promise<CapturedFile | undefined> {
    const { photoPicker, settingRepository } = this.dependencies;
    await settingRepository.setSetting("photoRequest", JSON.stringify(request));
    return photoPicker.pickPhoto(source);
  }

  /** Never rejects, because that would lose the photo. A leftover request only reopens the form once. */
  async deleteRequest(): Promise<void> {
    await this.dependencies.settingRepository
      .deleteSetting("photoRequest")
      .catch((error: unknown) => console.warn("deleting the photo request failed", error));
  }

  /** Removes and returns the request that the last run left unanswered. Its response is then stored. */
  async takeInterruptedRequest(accountId: string): Promise<PhotoRequest | undefined> {
    const { settingRepository, responseRepository, clock } = this.dependencies;
    const setting = await settingRepository.deleteSetting("photoRequest");
    const request = setting === undefined ? undefined : photoRequestSchema.parse(JSON.parse(setting));
    if (request?.identity.accountId !== accountId) return undefined;

    if (!(await responseRepository.findSummaryById(request.identity.id))) {
      await responseRepository.saveDraft({
        ...request.identity,
        title: null,
        pageName: null,
        rowId: null,
        updatedAt: clock.getCurrentTime().toISOString(),
        draftAnswers: request.draftAnswers,
        attachments: [],
      });
    }
    return request;
  }
}
