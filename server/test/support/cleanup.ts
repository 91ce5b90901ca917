import type { ServiceDependencies } from "../../src/dependencies.ts";
import { createServices } from "../../src/services.ts";

export function runCleanup(
  dependencies: ServiceDependencies,
  shutdownSignal = new AbortController().signal,
): Promise<void> {
  return createServices(dependencies).cleanupService.runCleanup(shutdownSignal);
}

export function listFailedSteps(logLines: string[]): string[] {
  return logLines.flatMap((line) => JSON.parse(line).stepName ?? []);
}
