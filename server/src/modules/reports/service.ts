import type { DataDependencies } from "../../data-services.ts";

export class ReportService {
  constructor(private readonly dependencies: DataDependencies) {}
}
