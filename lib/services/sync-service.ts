import { Mutex } from "async-mutex";
import { addMilliseconds, differenceInMilliseconds } from "date-fns";
import { RequestError, type RequestFailure } from "@/lib/api/request-failure";
import type {
  QueuedResponse,
  QueueScope,
  RequeueFilter,
  ResponseQueueRepository,
} from "@/lib/db/repositories/response-queue-repository";
import type { AppLifecycle } from "@/lib/device/app-lifecycle";
import type { Clock } from "@/lib/device/clock";
import type { NetworkMonitor, NetworkStatus } from "@/lib/device/network-monitor";
import type { AuthService } from "./auth-service";
import type { ResponseSender } from "./response-sender";
import { getAttemptOutcome, MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS } from "./retry-policy";
import type { ServiceEvents } from "./service-events";

const MAX_CONCURRENT_REQUESTS = 4;

interface SyncDependencies {
  authService: AuthService;
  responseSender: ResponseSender;
  responseQueueRepository: ResponseQueueRepository;
  network: NetworkMonitor;
  lifecycle: AppLifecycle;
  clock: Clock;
  events: ServiceEvents;
}

/** Sends submitted responses. All retry state is in SQLite, so a run can be cut short at any point. */
export class SyncService {
  private readonly runMutex = new Mutex();
  private readonly suspendedResponseIds = new Set<string>();
  private networkStatus: NetworkStatus | undefined;
  private cancelRetryTimer: (() => void) | undefined;
  private wakeActiveRun: (() => void) | undefined;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Sends now, on reconnection and on returning to the foreground. Returns a function that stops it. */
  startAutomaticSync(): () => void {
    const removeNetworkListener = this.dependencies.network.addStatusListener((status) => {
      if (status === this.networkStatus) return;
      this.setNetworkStatus(status);
      void this.sendQueuedResponses();
    });
    const removeForegroundListener = this.dependencies.lifecycle.addForegroundListener((isInForeground) => {
      if (isInForeground) void this.sendQueuedResponses();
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

  /** Makes waiting and failed responses due now, and starts a run. */
  async requeueResponses(filter: RequeueFilter): Promise<void> {
    await this.dependencies.responseQueueRepository.requeueResponses(filter);
    this.dependencies.events.emit("responsesChanged");
    void this.sendQueuedResponses();
  }

  /** Stops a failed response from being retried while it is open for editing. */
  suspendResponse(responseId: string): void {
    this.suspendedResponseIds.add(responseId);
  }

  resumeResponse(responseId: string): void {
    if (this.suspendedResponseIds.delete(responseId)) void this.sendQueuedResponses();
  }

  private async runSync(): Promise<void> {
    const { authService, responseQueueRepository, clock, events } = this.dependencies;
    await this.refreshNetworkStatus();
    const accountId = authService.getAuthenticatedAccountId();
    if (accountId === undefined) return;

    // No other run is active, so a `sending` response was interrupted by a restart or a failed write.
    const requeuedCount = await responseQueueRepository.requeueInterruptedResponses(accountId);
    if (requeuedCount > 0) events.emit("responsesChanged");
    // An attempt further away than the longest delay means that the clock was set back.
    const now = clock.getCurrentTime();
    await responseQueueRepository.rescheduleAttemptsAfter(
      accountId,
      addMilliseconds(now, MAX_RETRY_DELAY_MS),
      now,
    );

    await this.drainQueue(accountId);

    if (!this.canSend(accountId)) return;
    const nextAttemptAt = await responseQueueRepository.findEarliestAttemptAt(this.getQueueScope(accountId));
    if (nextAttemptAt) this.scheduleRun(differenceInMilliseconds(nextAttemptAt, clock.getCurrentTime()));
  }

  /** Starts a request whenever a response is due and a slot is free, until neither remains. */
  private async drainQueue(accountId: string): Promise<void> {
    const activeRequests = new Set<Promise<void>>();
    const localErrors: unknown[] = [];
    const recordError = (error: unknown): undefined => void localErrors.push(error);

    for (;;) {
      const runRequested = new Promise<void>((resolve) => (this.wakeActiveRun = resolve));
      const hasFreeSlot = activeRequests.size < MAX_CONCURRENT_REQUESTS && localErrors.length === 0;
      const response = hasFreeSlot ? await this.claimResponse(accountId).catch(recordError) : undefined;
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

  private async claimResponse(accountId: string): Promise<QueuedResponse | undefined> {
    if (!this.canSend(accountId)) return undefined;
    const { responseQueueRepository, clock, events } = this.dependencies;
    const response = await responseQueueRepository.claimNextResponse(
      this.getQueueScope(accountId),
      clock.getCurrentTime(),
    );
    if (response) events.emit("responsesChanged");
    return response;
  }

  private async sendResponse(response: QueuedResponse): Promise<void> {
    try {
      await this.dependencies.responseSender.sendNextStage(response);
    } catch (error) {
      if (!(error instanceof RequestError)) throw error;
      await this.recordFailure(response.id, error.failure);
    }
  }

  private async recordFailure(responseId: string, failure: RequestFailure): Promise<void> {
    const { responseQueueRepository, clock, events } = this.dependencies;
    // A request can fail before the system has announced that the connection is gone.
    const networkStatus = await this.refreshNetworkStatus();
    const attemptCount = await responseQueueRepository.getAttemptCount(responseId);
    const outcome = getAttemptOutcome({ failure, attemptCount, networkStatus, now: clock.getCurrentTime() });
    await responseQueueRepository.recordFailedAttempt(responseId, outcome);
    events.emit("responsesChanged");
  }

  private canSend(accountId: string): boolean {
    return (
      this.networkStatus !== "offline" &&
      this.dependencies.authService.getAuthenticatedAccountId() === accountId
    );
  }

  private getQueueScope(accountId: string): QueueScope {
    return { accountId, excludedResponseIds: [...this.suspendedResponseIds] };
  }

  private scheduleRun(delayMs: number): void {
    const startRun = (): void => void this.sendQueuedResponses();
    this.cancelRetryTimer = this.dependencies.clock.startTimer(
      startRun,
      Math.min(delayMs, MAX_RETRY_DELAY_MS),
    );
  }

  private async refreshNetworkStatus(): Promise<NetworkStatus> {
    const status = await this.dependencies.network.getStatus();
    this.setNetworkStatus(status);
    return status;
  }

  private setNetworkStatus(status: NetworkStatus): void {
    this.networkStatus = status;
    this.dependencies.events.emit("networkStatusChanged", status);
  }
}
