import type { Scheduler } from "./scheduler";

export const VIOLATION_KINDS = [
  "lostResponse",
  "duplicatedResponse",
  "unsubmittedResponse",
  "lostFile",
  "wrongDraft",
  "wrongAccount",
  "falseConflict",
  "stuckResponse",
  "retainedPublicResponse",
  "orphanedFile",
  "unexpectedError",
] as const;

export interface SimulationEvent {
  elapsedMs: number;
  category: "action" | "request" | "fault" | "verified" | "violation";
  name: string;
  detail: string;
}

export function formatEvent({ elapsedMs, category, name, detail }: SimulationEvent): string {
  return `${(elapsedMs / 1000).toFixed(3).padStart(10)} s  ${category.padEnd(9)} ${name} ${detail}`;
}

/** Keeps each UUID's first group, which is the same in every run of a seed when the phone generated it. */
function abbreviateUuids(text: string): string {
  return text.replace(/(-\w{4}){3}-\w{12}/g, "");
}

export class EventLog {
  readonly events: SimulationEvent[] = [];

  constructor(private readonly scheduler: Scheduler) {}

  recordEvent(category: SimulationEvent["category"], name: string, detail = ""): void {
    this.events.push({
      elapsedMs: this.scheduler.elapsedMs,
      category,
      name,
      detail: abbreviateUuids(detail),
    });
  }

  recordViolation(kind: (typeof VIOLATION_KINDS)[number], detail: string): void {
    this.recordEvent("violation", kind, detail);
  }
}
