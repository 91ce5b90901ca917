import { randomUUID } from "node:crypto";
import type { DataDependencies } from "../../data-services.ts";
import { createNotFoundError } from "../../http/problem.ts";
import { encodeCursor } from "../responses/cursor.ts";
import type { User } from "../users/schemas.ts";
import {
  findDelivery,
  insertDelivery,
  selectDeliverySummaries,
  type DeliverySummaryRow,
} from "./log-queries.ts";
import { loadPayload } from "./payload-store.ts";
import { buildPayload } from "./payload.ts";
import { recordAttempt } from "./queue-queries.ts";
import { SUCCEEDED_STATE } from "./retry-policy.ts";
import { buildSampleResponse } from "./sample-response.ts";
import type { Delivery, DeliveryPage, DeliveryPageQuery, DeliverySummary } from "./schemas.ts";
import { WebhookSender } from "./sender.ts";
import type { WebhookService } from "./service.ts";

function toDeliverySummary(row: DeliverySummaryRow): DeliverySummary {
  const { id, event, responseId, status, attempts } = row;
  const nextAttemptAt = row.nextAttemptAt?.toISOString() ?? null;
  return { id, event, responseId, status, createdAt: row.createdAt.toISOString(), nextAttemptAt, attempts };
}

/** The delivery log, and the attempts that an admin asks for. Those are made at once, even when paused. */
export class WebhookDeliveryService {
  private readonly sender: WebhookSender;

  constructor(
    private readonly dependencies: DataDependencies,
    private readonly webhookService: WebhookService,
  ) {
    this.sender = new WebhookSender(dependencies.outboundClient, dependencies.clock);
  }

  async listDeliveries(orgId: string, webhookId: string, query: DeliveryPageQuery): Promise<DeliveryPage> {
    await this.webhookService.getWebhookRow(orgId, webhookId);
    const rows = await selectDeliverySummaries(this.dependencies.database, webhookId, query);
    const lastRow = rows.length > query.limit ? rows[query.limit - 1] : undefined;
    return {
      items: rows.slice(0, query.limit).map(toDeliverySummary),
      nextCursor: lastRow ? encodeCursor({ receivedAt: lastRow.createdAt, id: lastRow.id }) : null,
    };
  }

  async getDelivery(orgId: string, webhookId: string, deliveryId: string): Promise<Delivery> {
    await this.webhookService.getWebhookRow(orgId, webhookId);
    return this.loadDelivery(webhookId, deliveryId);
  }

  /** A failure leaves the delivery's status and its scheduled retries as they are. */
  async resendDelivery(orgId: string, webhookId: string, deliveryId: string): Promise<Delivery> {
    const webhook = await this.webhookService.getWebhookRow(orgId, webhookId);
    const { attempt } = await this.sender.sendPayload(
      webhook,
      await this.loadDelivery(webhookId, deliveryId),
    );
    const state = attempt.isSuccessful ? SUCCEEDED_STATE : {};
    await recordAttempt(this.dependencies.database, deliveryId, attempt, state);
    return this.loadDelivery(webhookId, deliveryId);
  }

  /** Makes one attempt, with no retry. */
  async sendTestEvent(user: User, webhookId: string): Promise<Delivery> {
    const { database, datasetService, clock, config } = this.dependencies;
    const webhook = await this.webhookService.getWebhookRow(user.orgId, webhookId);
    const dataset = await datasetService.getDataset(user.orgId, webhook.surveyId);
    const createdAt = clock.getCurrentTime();
    const delivery = { id: randomUUID(), webhookId, event: "test", createdAt } as const;
    const payload = buildPayload(delivery, buildSampleResponse(dataset, user, createdAt), config.PUBLIC_URL);

    // Failed until its attempt succeeds, since nothing would retry it if the process were killed meanwhile.
    await insertDelivery(database, { ...delivery, payload, status: "failed" });
    return this.resendDelivery(user.orgId, webhookId, delivery.id);
  }

  private async loadDelivery(webhookId: string, deliveryId: string): Promise<Delivery> {
    const { database, config } = this.dependencies;
    const row = await findDelivery(database, deliveryId);
    if (row?.webhookId !== webhookId) throw createNotFoundError("delivery", deliveryId);
    const payload = await loadPayload(database, row, config.PUBLIC_URL);
    if (payload === undefined) throw createNotFoundError("delivery", deliveryId);
    return { ...toDeliverySummary(row), payload };
  }
}
