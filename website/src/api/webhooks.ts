import { client, readReply, type Schemas } from "./client";
import type { ApiQuery } from "./query-options";

/** Deliveries change without any action on the page. */
const REFETCH_INTERVAL_MS = 3_000;
const DELIVERY_PAGE_SIZE = 25;

export type Webhook = Schemas["Webhook"];
export type WebhookAttempt = Schemas["WebhookAttempt"];
export type Delivery = Schemas["WebhookDelivery"];
export type DeliverySummary = Schemas["WebhookDeliverySummary"];
export type DeliveryStatus = DeliverySummary["status"];

export function getWebhookListQuery(id: string): ApiQuery<Webhook[]> {
  return {
    queryKey: ["surveys", id, "webhooks"],
    queryFn: async () =>
      (await readReply(client.GET("/surveys/{id}/webhooks", { params: { path: { id } } }))).items,
    refetchInterval: REFETCH_INTERVAL_MS,
  };
}

export function createWebhook(id: string, webhook: Schemas["NewWebhook"]): Promise<Webhook> {
  return readReply(client.POST("/surveys/{id}/webhooks", { params: { path: { id } }, body: webhook }));
}

export function updateWebhook(id: string, update: Schemas["WebhookUpdate"]): Promise<Webhook> {
  return readReply(client.PATCH("/webhooks/{id}", { params: { path: { id } }, body: update }));
}

export async function deleteWebhook(id: string): Promise<void> {
  await readReply(client.DELETE("/webhooks/{id}", { params: { path: { id } } }));
}

export function getWebhookSecretQuery(id: string): ApiQuery<string> {
  return {
    queryKey: ["webhooks", id, "secret"],
    queryFn: async () =>
      (await readReply(client.GET("/webhooks/{id}/secret", { params: { path: { id } } }))).secret,
    // Not cached, so that a replaced secret is never offered for copying.
    gcTime: 0,
  };
}

export async function rotateWebhookSecret(id: string): Promise<void> {
  await readReply(client.POST("/webhooks/{id}/secret", { params: { path: { id } } }));
}

export function sendTestEvent(id: string): Promise<Delivery> {
  return readReply(client.POST("/webhooks/{id}/test", { params: { path: { id } } }));
}

export function retryFailedDeliveries(id: string): Promise<Webhook> {
  return readReply(client.POST("/webhooks/{id}/retry", { params: { path: { id } } }));
}

export function getDeliveryPageQuery(
  id: string,
  page: { status?: DeliveryStatus; cursor?: string },
): ApiQuery<Schemas["WebhookDeliveryPage"]> {
  const params = { path: { id }, query: { ...page, limit: DELIVERY_PAGE_SIZE } };
  return {
    queryKey: ["webhooks", id, "deliveries", page],
    queryFn: () => readReply(client.GET("/webhooks/{id}/deliveries", { params })),
    refetchInterval: REFETCH_INTERVAL_MS,
  };
}

export function getDeliveryPayloadQuery(id: string, deliveryId: string): ApiQuery<string> {
  const params = { path: { id, deliveryId } };
  return {
    queryKey: ["webhooks", id, "payloads", deliveryId],
    queryFn: async () =>
      (await readReply(client.GET("/webhooks/{id}/deliveries/{deliveryId}", { params }))).payload,
    staleTime: "static",
  };
}

export function resendDelivery(id: string, deliveryId: string): Promise<Delivery> {
  const params = { path: { id, deliveryId } };
  return readReply(client.POST("/webhooks/{id}/deliveries/{deliveryId}/attempts", { params }));
}
