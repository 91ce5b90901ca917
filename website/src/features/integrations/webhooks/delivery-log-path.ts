/** The Integrations tab opens with the delivery log of the webhook that this search parameter names. */
export const DELIVERIES_PARAMETER = "deliveries";

export function getDeliveryLogPath(surveyId: string, webhookId: string): string {
  return `/surveys/${surveyId}/integrations?${DELIVERIES_PARAMETER}=${webhookId}`;
}
