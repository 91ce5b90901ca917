import { randomUUID } from "node:crypto";
import type { DataDependencies } from "../../data-services.ts";
import { createNotFoundError, ProblemError } from "../../http/problem.ts";
import { DAY_MS } from "../../units.ts";
import { assertSurveyExists } from "../surveys/access.ts";
import { findSurveyForUpdate } from "../surveys/queries.ts";
import {
  countWebhooks,
  deleteWebhook,
  findWebhook,
  findWebhookRow,
  insertWebhook,
  selectSurveyWebhooks,
  updateWebhook,
  type WebhookRow,
} from "./queries.ts";
import { requeueFailedDeliveries } from "./queue-queries.ts";
import type { NewWebhook, Webhook, WebhookSecret, WebhookUpdate } from "./schemas.ts";
import { generateWebhookSecret } from "./signature.ts";

export const MAX_WEBHOOK_COUNT = 10;
const PREVIOUS_SECRET_LIFETIME_MS = DAY_MS;

export class WebhookService {
  constructor(private readonly dependencies: DataDependencies) {}

  async listWebhooks(orgId: string, surveyId: string): Promise<Webhook[]> {
    const { database } = this.dependencies;
    await assertSurveyExists(database, orgId, surveyId);
    return selectSurveyWebhooks(database, surveyId);
  }

  async createWebhook(
    orgId: string,
    surveyId: string,
    { url, events }: NewWebhook,
  ): Promise<Webhook & WebhookSecret> {
    const { database, clock } = this.dependencies;
    this.assertAllowedProtocol(url);
    const id = randomUUID();
    const secret = generateWebhookSecret();
    await database.transaction(async (transaction) => {
      // The lock keeps parallel requests from exceeding the limit together.
      const survey = await findSurveyForUpdate(transaction, orgId, surveyId);
      if (!survey) throw createNotFoundError("survey", surveyId);
      if ((await countWebhooks(transaction, surveyId)) >= MAX_WEBHOOK_COUNT) {
        throw new ProblemError(
          "invalid_request",
          `survey ${surveyId} already has MAX_WEBHOOK_COUNT ${MAX_WEBHOOK_COUNT} webhooks`,
          { refusal: { reason: "count_limit", maxCount: MAX_WEBHOOK_COUNT } },
        );
      }
      await insertWebhook(transaction, {
        id,
        surveyId,
        url,
        events,
        secret,
        createdAt: clock.getCurrentTime(),
      });
    });
    return { ...(await this.getWebhook(id)), secret };
  }

  async updateWebhook(orgId: string, webhookId: string, update: WebhookUpdate): Promise<Webhook> {
    await this.getWebhookRow(orgId, webhookId);
    if (update.url !== undefined) this.assertAllowedProtocol(update.url);
    await updateWebhook(this.dependencies.database, webhookId, update);
    return this.getWebhook(webhookId);
  }

  async deleteWebhook(orgId: string, webhookId: string): Promise<void> {
    await this.getWebhookRow(orgId, webhookId);
    await deleteWebhook(this.dependencies.database, webhookId);
  }

  async getSecret(orgId: string, webhookId: string): Promise<WebhookSecret> {
    const { secret } = await this.getWebhookRow(orgId, webhookId);
    return { secret };
  }

  async rotateSecret(orgId: string, webhookId: string): Promise<WebhookSecret> {
    const { database, clock } = this.dependencies;
    const { secret: previousSecret } = await this.getWebhookRow(orgId, webhookId);
    const secret = generateWebhookSecret();
    const previousSecretExpiresAt = new Date(clock.getCurrentTime().getTime() + PREVIOUS_SECRET_LIFETIME_MS);
    await updateWebhook(database, webhookId, { secret, previousSecret, previousSecretExpiresAt });
    return { secret };
  }

  async retryFailedDeliveries(orgId: string, webhookId: string): Promise<Webhook> {
    const { database, clock } = this.dependencies;
    await this.getWebhookRow(orgId, webhookId);
    await requeueFailedDeliveries(database, webhookId, clock.getCurrentTime());
    return this.getWebhook(webhookId);
  }

  /** Also checks access: it throws `not_found` unless the webhook is of the organization's undeleted survey. */
  async getWebhookRow(orgId: string, webhookId: string): Promise<WebhookRow> {
    const webhook = await findWebhookRow(this.dependencies.database, orgId, webhookId);
    if (!webhook) throw createNotFoundError("webhook", webhookId);
    return webhook;
  }

  private async getWebhook(webhookId: string): Promise<Webhook> {
    const webhook = await findWebhook(this.dependencies.database, webhookId);
    if (!webhook) throw createNotFoundError("webhook", webhookId);
    return webhook;
  }

  private assertAllowedProtocol(url: string): void {
    if (new URL(url).protocol === "https:" || this.dependencies.outboundPolicy.allowsPlainHttp) return;
    throw new ProblemError("invalid_request", "body.url: expected an https: URL", {
      refusal: { reason: "https_required" },
    });
  }
}
