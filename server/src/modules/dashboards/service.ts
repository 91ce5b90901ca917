import type { DataDependencies } from "../../data-services.ts";

export class DashboardService {
  constructor(private readonly dependencies: DataDependencies) {}
}
