import { Mutex } from "async-mutex";
import { addMilliseconds, differenceInMilliseconds } from "date-fns";
import isEqual from "fast-deep-equal";
import { RequestError, type RequestFailure } from "@/lib/api/request-failure";
import type {
  QueuedResponse,
  QueueScope,
  RequeueFilter,
  ResponseQueueRepository,
} from "@/lib/db/repositories/response-queue-repository";
import type { DeviceServices } from "@/lib/device/device-services";
import type { NetworkState } from "@/lib/device/network-monitor";
import type { AuthService } from "./auth-service";
import { findNetworkBlocker } from "./network-policy";
import type { PreferenceService } from "./preference-service";
import type { ResponseSender } from "./response-sender";
import { getAttemptOutcome, MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from "./retry-policy";
import type { ServiceEvents } from "./service-events";

const MAX_CONCURRENT_REQUESTS = 4;

interface SyncDependencies extends Pick<
  DeviceServices,
  "network" | "lifecycle" | "clock" | "keepScreenAwake" | "scheduleBackgroundSync"
> {
  preferenceService: PreferenceService;
  authService: AuthService;
  responseSender: ResponseSender;
  responseQueueRepository: ResponseQueueRepository;
  events: ServiceEvents;
}

/** Sends submitted responses. All retry state is in SQLite, so a run can be cut short at any point. */
export class SyncService {
  private readonly runMutex = new Mutex();
  private readonly suspendedResponseIds = new Set<string>();
  private networkState: NetworkState | undefined;
  private cancelRetryTimer: (() => void) | undefined;
  private wakeActiveRun: (() => void) | undefined;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Sends now, on reconnection and on returning to the foreground. Returns a function that stops it. */
  startAutomaticSync(): () => void {
    const removeNetworkListener = this.dependencies.network.addStateListener((state) => {
      if (isEqual(state, this.networkState)) return;
      this.setNetworkState(state);
      void this.sendQueuedResponses();
    });
    const removeForegroundListener = this.dependencies.lifecycle.addForegroundListener((isInForeground) => {
      void (isInForeground ? this.sendQueuedResponses() : this.updateBackgroundSchedule());
    });
    void this.sendQueuedResponses();

    return () => {
      removeNetworkListener();
      removeForegroundListener();
      this.cancelRetryTimer?.();
    };
  }

  /** Sends every response that is due. Runs never overlap, and this never rejects. */
  sendQueuedResponses(): Promise<void> {
    // A run that is waiting on a slow request picks up new responses meanwhile.
    this.wakeActiveRun?.();
    return this.runMutex.runExclusive(async () => {
      this.cancelRetryTimer?.();
      try {
        await this.runSync();
      } catch (error) {
        console.warn(`sync run failed locally; retrying in ${MIN_RETRY_DELAY_MS} ms`, error);
        this.scheduleRun(MIN_RETRY_DELAY_MS);
      }
    });
  }

  /** Makes waiting and failed responses due now, and starts a run during which the screen stays on. */
  async requeueResponses(filter: RequeueFilter): Promise<void> {
    await this.dependencies.responseQueueRepository.requeueResponses(filter);
    this.dependencies.events.emit("responsesChanged");
    void this.dependencies.keepScreenAwake(this.sendQueuedResponses());
  }

  /** Asks the system for background runs only while there is something to send. Never rejects. */
  async updateBackgroundSchedule(): Promise<void> {
    const { responseQueueRepository, scheduleBackgroundSync } = this.dependencies;
    await responseQueueRepository
      .hasScheduledResponses(this.getQueueScope())
      .then(scheduleBackgroundSync, (error: unknown) => console.warn("reading the sync queue failed", error));
  }

  /** Stops a failed response from being retried while it is open for editing. */
  suspendResponse(responseId: string): void {
    this.suspendedResponseIds.add(responseId);
  }

  resumeResponse(responseId: string): void {
    if (this.suspendedResponseIds.delete(responseId)) void this.sendQueuedResponses();
  }

  private async runSync(): Promise<void> {
    const { responseQueueRepository, clock, events } = this.dependencies;
    await this.refreshNetworkState();

    // No other run is active, so a `sending` response was interrupted by a restart or a failed write.
    const requeuedCount = await responseQueueRepository.requeueInterruptedResponses();
    if (requeuedCount > 0) events.emit("responsesChanged");
    // An attempt further away than the longest delay means that the clock was set back.
    const now = clock.getCurrentTime();
    await responseQueueRepository.rescheduleAttemptsAfter(
      this.getQueueScope(),
      addMilliseconds(now, MAX_RETRY_DELAY_MS),
      now,
    );

    await this.drainQueue();

    if (!this.canSend()) return;
    const nextAttemptAt = await responseQueueRepository.findEarliestAttemptAt(this.getQueueScope());
    if (nextAttemptAt) this.scheduleRun(differenceInMilliseconds(nextAttemptAt, clock.getCurrentTime()));
  }

  /** Starts a request whenever a response is due and a slot is free, until neither remains. */
  private async drainQueue(): Promise<void> {
    const activeRequests = new Set<Promise<void>>();
    const localErrors: unknown[] = [];
    const recordError = (error: unknown): undefined => void localErrors.push(error);

    for (;;) {
      const runRequested = new Promise<void>((resolve) => (this.wakeActiveRun = resolve));
      const hasFreeSlot = activeRequests.size < MAX_CONCURRENT_REQUESTS && localErrors.length === 0;
      const response = hasFreeSlot ? await this.claimResponse().catch(recordError) : undefined;
      if (response) {
        const request = this.sendResponse(response)
          .catch(recordError)
          .finally(() => activeRequests.delete(request));
        activeRequests.add(request);
      } else if (activeRequests.size > 0) {
        await Promise.race([...activeRequests, runRequested]);
      } else {
        break;
      }
    }
    // Thrown only now, because the next run must not start while a request is in flight.
    if (localErrors.length > 0) throw localErrors[0];
  }

  private async claimResponse(): Promise<QueuedResponse | undefined> {
    if (!this.canSend()) return undefined;
    const { responseQueueRepository, clock, events } = this.dependencies;
    const response = await responseQueueRepository.claimNextResponse(
      this.getQueueScope(),
      clock.getCurrentTime(),
    );
    if (response) events.emit("responsesChanged");
    return response;
  }

  private async sendResponse(response: QueuedResponse): Promise<void> {
    try {
      await this.dependencies.responseSender.sendNextStage(response, () => this.canSend());
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      await this.recordFailure(response, error.failure);
    }
  }

  private async recordFailure({ id, submission }: QueuedResponse, failure: RequestFailure): Promise<void> {
    const { responseQueueRepository, clock, events } = this.dependencies;
    // A request can fail before the system has announced that the connection is gone.
    const { status } = await this.refreshNetworkState();
    const outcome = getAttemptOutcome({
      failure,
      attemptCount: await responseQueueRepository.getAttemptCount(id),
      networkStatus: this.canSend() ? status : "offline",
      isAnonymous: Boolean(submission.publicCode),
      now: clock.getCurrentTime(),
    });
    await responseQueueRepository.recordFailedAttempt(id, outcome);
    events.emit("responsesChanged");
  }

  private canSend(): boolean {
    const preferences = this.dependencies.preferenceService.getPreferences();
    return findNetworkBlocker(this.networkState, preferences) === undefined;
  }

  private getQueueScope(): QueueScope {
    const accountId = this.dependencies.authService.getAuthenticatedAccountId();
    return { accountId, excludedResponseIds: [...this.suspendedResponseIds] };
  }

  private scheduleRun(delayMs: number): void {
    const startRun = (): void => void this.sendQueuedResponses();
    this.cancelRetryTimer = this.dependencies.clock.startTimer(
      startRun,
      Math.min(delayMs, MAX_RETRY_DELAY_MS),
    );
  }

  private async refreshNetworkState(): Promise<NetworkState> {
    const state = await this.dependencies.network.getState();
    this.setNetworkState(state);
    return state;
  }

  private setNetworkState(state: NetworkState): void {
    this.networkState = state;
    this.dependencies.events.emit("networkStateChanged", state);
  }
}
