import { once } from "node:events";
import axios, { AxiosError, type AxiosAdapter } from "axios";
import type { UploadFile } from "@/lib/device/file-uploader";
import type { AppProcess } from "./app-process";
import type { Exchange, FaultyNetwork } from "./faulty-network";
import type { HttpRequest } from "./http-transport";
import type { Scheduler } from "../runtime/scheduler";

interface HttpDependencies {
  appProcess: AppProcess;
  network: FaultyNetwork;
  scheduler: Scheduler;
  storedFiles: Map<string, Buffer>;
}

function sendFromProcess(
  { appProcess, network }: HttpDependencies,
  request: HttpRequest,
): Promise<Exchange["outcome"]> {
  return appProcess.runOperation("restartAtRequest", request.method, () => network.transmitRequest(request));
}

export function createHttpAdapter(dependencies: HttpDependencies): AxiosAdapter {
  return async (config) => {
    const outcome = await sendFromProcess(dependencies, {
      method: String(config.method).toUpperCase(),
      url: axios.getUri(config),
      authorization: config.headers.Authorization?.toString(),
      contentType: "application/json",
      body: Buffer.from(config.data ?? ""),
    });
    if (outcome === "reset") throw new AxiosError("connection reset", AxiosError.ERR_NETWORK);
    if (outcome === "stall") {
      await dependencies.appProcess.waitForDuration(config.timeout || Infinity);
      throw new AxiosError(`timeout ${config.timeout} ms exceeded`, AxiosError.ETIMEDOUT);
    }
    const response = { ...outcome, data: outcome.body, statusText: "", config };
    if (config.validateStatus?.(outcome.status)) return response;
    throw new AxiosError(`status ${outcome.status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  };
}

export function createFileUploader(dependencies: HttpDependencies): UploadFile {
  const { storedFiles, scheduler } = dependencies;
  return async ({ url, headers, fields, fileUri, mime, signal, onProgress }) => {
    const content = storedFiles.get(fileUri);
    if (!content) throw new Error(`fileUri ${fileUri} does not exist`);
    const formData = new FormData();
    for (const [name, value] of Object.entries(fields)) formData.append(name, value);
    formData.append("file", new Blob([Uint8Array.from(content)], { type: mime }));
    const encodedForm = new Response(formData);

    onProgress(0);
    const outcome = await sendFromProcess(dependencies, {
      method: "POST",
      url,
      authorization: headers.Authorization,
      contentType: String(encodedForm.headers.get("content-type")),
      body: Buffer.from(await scheduler.runRealIo(() => encodedForm.arrayBuffer())),
    });
    if (outcome === "stall") await once(signal, "abort");
    if (typeof outcome === "string") throw new Error(`upload ended with a connection ${outcome}`);
    return outcome;
  };
}
