import type { DataDependencies } from "../../data-services.ts";

export class ResponseHistoryService {
  constructor(private readonly dependencies: DataDependencies) {}
}
