import { Mutex } from "async-mutex";
import isEqual from "fast-deep-equal";
import { hasHttpStatus, type RequestFailure } from "@/lib/api/request-failure";
import type { AccountRepository } from "@/lib/db/repositories/account-repository";
import type { StoredArea } from "@/lib/db/repositories/offline-area-repository";
import type { DeviceServices } from "@/lib/device/device-services";
import type { NetworkState } from "@/lib/device/network-monitor";
import { AreaDownloader, type AreaDownloaderDependencies } from "./area-downloader";
import type { AuthService } from "./auth-service";
import { findNetworkBlocker, type NetworkBlocker } from "./network-policy";
import type { PreferenceService } from "./preference-service";
import { getRetryAfterMs } from "./retry-policy";

export type AreaBlocker = NetworkBlocker | "signed_out";

interface AreaQueueDependencies
  extends AreaDownloaderDependencies, Pick<DeviceServices, "network" | "keepScreenAwake"> {
  accountRepository: AccountRepository;
  authService: AuthService;
  preferenceService: PreferenceService;
}

/** A failure that passes without the user: a lost connection, a rate limit, or a session that will be renewed. */
function isTemporary(failure: RequestFailure): boolean {
  return failure.kind !== "http" || hasHttpStatus(failure, 429) || hasHttpStatus(failure, 401);
}

/** Downloads the active areas, one at a time. All progress is in SQLite, so a run can end at any point. */
export class AreaQueue {
  private readonly runMutex = new Mutex();
  private controller: AbortController | undefined;
  private cancelRetryTimer: (() => void) | undefined;
  private networkState: NetworkState | undefined;
  /** A full disk may also refuse the write that would record this. */
  private readonly storageFullAreaIds = new Set<string>();

  constructor(private readonly dependencies: AreaQueueDependencies) {}

  /** Downloads now and whenever the connection changes. Returns a function that stops it. */
  startAutomaticDownloads(): () => void {
    const removeNetworkListener = this.dependencies.network.addStateListener((state) => {
      if (isEqual(state, this.networkState)) return;
      this.networkState = state;
      void this.restartDownloads();
    });
    void this.restartDownloads();
    return () => {
      removeNetworkListener();
      this.abortRun();
    };
  }

  /** Call it when a blocker may have changed. Resolves when the new run ends, and never rejects. */
  restartDownloads(): Promise<void> {
    this.abortRun();
    this.controller = new AbortController();
    const { signal } = this.controller;
    return this.runMutex
      .runExclusive(() => this.downloadActiveAreas(signal))
      .catch((error: unknown) => console.warn("offline area run failed locally", error));
  }

  /** Stops the run, so that it cannot overwrite what `changeAreas` writes, and starts another afterwards. */
  async runWhileStopped<Result>(changeAreas: () => Promise<Result>): Promise<Result> {
    this.abortRun();
    try {
      return await this.runMutex.runExclusive(changeAreas);
    } finally {
      this.dependencies.events.emit("offlineAreasChanged");
      void this.restartDownloads();
    }
  }

  hasStorageFailure(areaId: string): boolean {
    return this.storageFullAreaIds.has(areaId);
  }

  clearStorageFailure(areaId: string): void {
    this.storageFullAreaIds.delete(areaId);
  }

  /** What keeps the account's areas from downloading now, if anything. */
  async findBlocker(accountId: string): Promise<AreaBlocker | undefined> {
    const { accountRepository, authService, network, preferenceService } = this.dependencies;
    const networkBlocker = findNetworkBlocker(await network.getState(), preferenceService.getPreferences());
    if (networkBlocker) return networkBlocker;
    if (accountId === authService.getAuthenticatedAccountId()) return undefined;
    const { role } = await accountRepository.getAccountById(accountId);
    return role === "anonymous" ? undefined : "signed_out";
  }

  private abortRun(): void {
    this.controller?.abort();
    this.cancelRetryTimer?.();
  }

  private async downloadActiveAreas(signal: AbortSignal): Promise<void> {
    const { offlineAreaRepository, keepScreenAwake, clock, events } = this.dependencies;
    const areas = await offlineAreaRepository.listAreas();
    const activeAreas = areas.filter(({ id, state }) => state === "active" && !this.hasStorageFailure(id));
    const retryDelaysMs: number[] = [];
    for (const area of activeAreas) {
      events.emit("offlineAreasChanged");
      if ((await this.findBlocker(area.accountId)) || signal.aborted) continue;
      const download = this.downloadArea(area, signal);
      await keepScreenAwake(download);
      const failure = await download;
      if (failure && isTemporary(failure)) retryDelaysMs.push(getRetryAfterMs(failure));
    }
    if (retryDelaysMs.length === 0 || signal.aborted) return;
    this.cancelRetryTimer = clock.startTimer(() => void this.restartDownloads(), Math.min(...retryDelaysMs));
  }

  private async downloadArea(area: StoredArea, signal: AbortSignal): Promise<RequestFailure | undefined> {
    const { offlineAreaRepository, events } = this.dependencies;
    try {
      const failure = await new AreaDownloader(this.dependencies, area, signal).downloadMissingTiles();
      if (signal.aborted) return undefined;
      const stateAfterFailure = failure && (isTemporary(failure) ? "active" : "failed");
      await offlineAreaRepository.updateArea(area.id, {
        state: stateAfterFailure ?? "complete",
        failure: failure ?? null,
      });
      return failure;
    } catch (error) {
      console.warn(`storing tiles of areaId ${area.id} failed`, error);
      this.storageFullAreaIds.add(area.id);
      return undefined;
    } finally {
      events.emit("offlineAreasChanged");
    }
  }
}
