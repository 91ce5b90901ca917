import axios from "axios";
import type { UploadFile } from "@/lib/device/file-uploader";

/** Sends an object URL's content with the browser's XHR, in the part order of the native uploader. */
export const uploadFileWithXhr: UploadFile = async (upload) => {
  const blob = await (await fetch(upload.fileUri)).blob();
  const body = new FormData();
  for (const [name, value] of Object.entries(upload.fields)) body.append(name, value);
  body.append("file", new Blob([blob], { type: upload.mime }));

  const reply = await axios.post<string>(upload.url, body, {
    adapter: "xhr",
    headers: upload.headers,
    signal: upload.signal,
    responseType: "text",
    validateStatus: null,
    onUploadProgress: ({ loaded }) => upload.onProgress(Math.min(loaded, blob.size)),
  });
  return {
    status: reply.status,
    headers: Object.fromEntries(Object.entries(reply.headers).map(([name, value]) => [name, String(value)])),
    body: reply.data,
  };
};
