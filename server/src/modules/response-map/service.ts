import type { DataDependencies } from "../../data-services.ts";

export class ResponseMapService {
  constructor(private readonly dependencies: DataDependencies) {}
}
