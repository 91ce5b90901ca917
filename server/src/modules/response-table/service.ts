import type { DataDependencies } from "../../data-services.ts";

export class ResponseTableService {
  constructor(private readonly dependencies: DataDependencies) {}
}
