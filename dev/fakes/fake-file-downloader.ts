import axios from "axios";
import type { DownloadFile } from "@/lib/device/file-downloader";

/** An object URL takes the role of the temporary file. */
export const downloadFileWithXhr: DownloadFile = async ({ url, headers }) => {
  const reply = await axios.get<Blob>(url, { adapter: "xhr", headers, responseType: "blob" });
  return URL.createObjectURL(reply.data);
};
