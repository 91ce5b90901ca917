import type { DataDependencies } from "../../data-services.ts";

export class WebhookService {
  constructor(private readonly dependencies: DataDependencies) {}
}
