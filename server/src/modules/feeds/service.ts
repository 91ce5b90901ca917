import type { DataDependencies } from "../../data-services.ts";

export class FeedService {
  constructor(private readonly dependencies: DataDependencies) {}
}
