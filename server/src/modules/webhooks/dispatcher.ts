import pLimit, { type LimitFunction } from "p-limit";
import type { DataDependencies } from "../../data-services.ts";
import type { DeliveryRow } from "./log-queries.ts";
import { loadPayload } from "./payload-store.ts";
import { findWebhookRow, updateWebhook, type WebhookRow } from "./queries.ts";
import { leaseDueDeliveries, recordAttempt, selectDueWebhooks, type DueWebhook } from "./queue-queries.ts";
import { getNextState } from "./retry-policy.ts";
import { WebhookSender } from "./sender.ts";

const POLL_INTERVAL_MS = 500;
const GONE_STATUS = 410;
/** Well above a request's timeout. A killed process's deliveries are due again after this. */
export const LEASE_DURATION_MS = 60_000;
export const MAX_PARALLEL_REQUESTS_PER_WEBHOOK = 8;
export const MAX_PARALLEL_WEBHOOKS_PER_ORGANIZATION = 16;

/**
 * Sends the due rows of `webhook_deliveries`. They are not graphile-worker jobs, because its workers are shared,
 * so that one endpoint's backlog of timeouts would delay every other endpoint, and because it keeps a killed
 * process's job locked for 4 hours.
 */
export class WebhookDispatcher {
  private readonly sender: WebhookSender;
  private readonly runsByWebhookId = new Map<string, Promise<void>>();
  private readonly limitsByOrgId = new Map<string, LimitFunction>();
  private pollTimer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(private readonly dependencies: DataDependencies) {
    this.sender = new WebhookSender(dependencies.outboundClient, dependencies.clock);
  }

  startPolling(): void {
    this.pollTimer = setInterval(() => {
      this.sendDueDeliveries().catch((error: unknown) => {
        this.dependencies.logger.error({ error }, "polling for webhook deliveries failed");
      });
    }, POLL_INTERVAL_MS);
  }

  /** Resolves when every attempt is recorded. A request that outlasts `abortDelayMs` counts as failed. */
  async stopPolling(abortDelayMs: number): Promise<void> {
    this.isStopped = true;
    clearInterval(this.pollTimer);
    const abortTimer = setInterval(() => this.sender.abortRequests(), abortDelayMs);
    await Promise.all(this.runsByWebhookId.values());
    clearInterval(abortTimer);
  }

  /** Starts a run for each due webhook that has none in this process, and resolves when those runs end. */
  async sendDueDeliveries(): Promise<void> {
    const { database, clock } = this.dependencies;
    const dueWebhooks = await selectDueWebhooks(database, clock.getCurrentTime());
    const idleWebhooks = dueWebhooks.filter(({ id }) => !this.runsByWebhookId.has(id));
    await Promise.all(idleWebhooks.map((webhook) => this.startRun(webhook)));
  }

  private startRun(webhook: DueWebhook): Promise<void> {
    const run = this.drainWebhook(webhook)
      .catch((error: unknown) => {
        this.dependencies.logger.error({ error, webhookId: webhook.id }, "webhook run failed");
      })
      .finally(() => this.runsByWebhookId.delete(webhook.id));
    this.runsByWebhookId.set(webhook.id, run);
    return run;
  }

  /** Each batch queues behind the organization's other webhooks, so that they are served round-robin. */
  private async drainWebhook(webhook: DueWebhook): Promise<void> {
    const limit = this.limitsByOrgId.get(webhook.orgId) ?? pLimit(MAX_PARALLEL_WEBHOOKS_PER_ORGANIZATION);
    this.limitsByOrgId.set(webhook.orgId, limit);
    let sentCount: number;
    do {
      sentCount = await limit(() => this.sendBatch(webhook));
    } while (sentCount > 0);
  }

  /** Returns the number of deliveries that it took. */
  private async sendBatch({ id, orgId }: DueWebhook): Promise<number> {
    if (this.isStopped) return 0;
    const { database, clock, logger } = this.dependencies;
    // Read for each batch, so that a pause, a new URL or a new secret applies to a backlog.
    const webhook = await findWebhookRow(database, orgId, id);
    if (!webhook || webhook.isPaused) return 0;

    const now = clock.getCurrentTime();
    const deliveries = await leaseDueDeliveries(database, id, {
      now,
      leaseExpiresAt: new Date(now.getTime() + LEASE_DURATION_MS),
      limit: MAX_PARALLEL_REQUESTS_PER_WEBHOOK,
    });
    await Promise.all(
      deliveries.map((delivery) =>
        // The delivery is due again when its lease expires.
        this.attemptDelivery(webhook, delivery).catch((error: unknown) => {
          logger.error({ error, deliveryId: delivery.id }, "webhook attempt was not recorded");
        }),
      ),
    );
    return deliveries.length;
  }

  private async attemptDelivery(webhook: WebhookRow, delivery: DeliveryRow): Promise<void> {
    const { database, clock, config } = this.dependencies;
    const payload = await loadPayload(database, delivery, config.PUBLIC_URL);
    if (payload === undefined) return;

    const result = await this.sender.sendPayload(webhook, { id: delivery.id, payload });
    const state = getNextState(delivery.retryIndex, result, clock.getCurrentTime());
    await recordAttempt(database, delivery.id, result.attempt, state);
    // In Standard Webhooks, this status asks the sender to stop.
    if (result.attempt.statusCode === GONE_STATUS)
      await updateWebhook(database, webhook.id, { isPaused: true });
  }
}
