import axios, { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from "axios";
import type { DeviceServices } from "@/lib/device/device-services";
import type { FileUpload, UploadReply } from "@/lib/device/file-uploader";

export type MultipartBody = Pick<FileUpload, "fields" | "fileUri" | "mime" | "onProgress">;
type UploadServices = Pick<DeviceServices, "uploadFile" | "clock">;

async function uploadWithIdleTimeout(
  { uploadFile, clock }: UploadServices,
  body: MultipartBody,
  config: InternalAxiosRequestConfig,
): Promise<UploadReply> {
  const controller = new AbortController();
  const startIdleTimer = (): (() => void) => clock.startTimer(() => controller.abort(), config.timeout ?? 0);
  let cancelIdleTimer = startIdleTimer();
  const { Authorization } = config.headers;

  try {
    return await uploadFile({
      ...body,
      url: axios.getUri(config),
      headers: typeof Authorization === "string" ? { Authorization } : {},
      signal: controller.signal,
      onProgress: (sentBytes) => {
        cancelIdleTimer();
        cancelIdleTimer = startIdleTimer();
        body.onProgress(sentBytes);
      },
    });
  } catch (error) {
    throw AxiosError.from(error, controller.signal.aborted ? AxiosError.ETIMEDOUT : AxiosError.ERR_NETWORK);
  } finally {
    cancelIdleTimer();
  }
}

/** Has the device stream `body` from disk, while axios handles the reply as it does any other. */
export function createUploadAdapter(services: UploadServices, body: MultipartBody): AxiosAdapter {
  return async (config) => {
    const { status, headers, body: data } = await uploadWithIdleTimeout(services, body, config);
    const response = { status, statusText: "", headers, data, config };
    if (config.validateStatus?.(status)) return response;
    throw new AxiosError(
      `upload returned status ${status}`,
      AxiosError.ERR_BAD_RESPONSE,
      config,
      null,
      response,
    );
  };
}
