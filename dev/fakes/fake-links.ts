import type { Links } from "@/lib/device/links";

export class FakeLinks implements Links {
  private initialUrl: string | undefined;
  private readonly listeners = new Set<(url: string) => void>();

  constructor(initialUrl?: string) {
    this.initialUrl = initialUrl;
  }

  getInitialUrl(): Promise<string | undefined> {
    const url = this.initialUrl;
    this.initialUrl = undefined;
    return Promise.resolve(url);
  }

  addUrlListener(listener: (url: string) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Delivers `url` to the listeners, or keeps it for `getInitialUrl` when there are none. */
  openUrl(url: string): void {
    if (this.listeners.size === 0) this.initialUrl = url;
    for (const listener of this.listeners) listener(url);
  }
}
