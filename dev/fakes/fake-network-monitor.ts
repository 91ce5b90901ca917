import { AxiosError, type AxiosAdapter } from "axios";
import type { UploadFile } from "@/lib/device/file-uploader";
import type { NetworkMonitor, NetworkStatus } from "@/lib/device/network-monitor";

export class FakeNetworkMonitor implements NetworkMonitor {
  private status: NetworkStatus = "online";
  private readonly listeners = new Set<(status: NetworkStatus) => void>();

  getStatus(): Promise<NetworkStatus> {
    return Promise.resolve(this.status);
  }

  addStatusListener(listener: (status: NetworkStatus) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setStatus(status: NetworkStatus): void {
    this.status = status;
    for (const listener of this.listeners) listener(status);
  }

  /** While the status is `offline`, requests are not sent and replies in flight are lost. */
  wrapHttpAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async (config) => {
      this.assertConnected();
      return adapter(config).finally(() => this.assertConnected());
    };
  }

  /** While the status is `offline`, uploads are not sent and replies in flight are lost. */
  wrapUploadFile(uploadFile: UploadFile): UploadFile {
    return async (upload) => {
      this.assertConnected();
      return uploadFile(upload).finally(() => this.assertConnected());
    };
  }

  private assertConnected(): void {
    if (this.status === "offline") throw new AxiosError("network status is offline", AxiosError.ERR_NETWORK);
  }
}
