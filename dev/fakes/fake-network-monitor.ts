import { AxiosError, type AxiosAdapter } from "axios";
import type { DownloadFile } from "@/lib/device/file-downloader";
import type { UploadFile } from "@/lib/device/file-uploader";
import type { NetworkMonitor, NetworkState, NetworkStatus } from "@/lib/device/network-monitor";

export class FakeNetworkMonitor implements NetworkMonitor {
  private state: NetworkState = { status: "online", isCellular: false };
  private readonly listeners = new Set<(state: NetworkState) => void>();

  getState(): Promise<NetworkState> {
    return Promise.resolve(this.state);
  }

  addStateListener(listener: (state: NetworkState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setStatus(status: NetworkStatus): void {
    this.setState({ ...this.state, status });
  }

  setCellular(isCellular: boolean): void {
    this.setState({ ...this.state, isCellular });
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

  /** While the status is `offline`, downloads are not started and those in flight are lost. */
  wrapDownloadFile(downloadFile: DownloadFile): DownloadFile {
    return async (download) => {
      this.assertConnected();
      return downloadFile(download).finally(() => this.assertConnected());
    };
  }

  private setState(state: NetworkState): void {
    this.state = state;
    for (const listener of this.listeners) listener(state);
  }

  private assertConnected(): void {
    if (this.state.status === "offline")
      throw new AxiosError("network status is offline", AxiosError.ERR_NETWORK);
  }
}
