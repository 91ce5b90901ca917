import type { DataDependencies } from "../../data-services.ts";

export class ExportService {
  constructor(private readonly dependencies: DataDependencies) {}
}
