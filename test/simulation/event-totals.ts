import { VIOLATION_KINDS, type SimulationEvent } from "./runtime/event-log";

/** Counts events over all seeds. */
export class EventTotals {
  private readonly countsByKey = new Map(VIOLATION_KINDS.map((kind) => [`violation ${kind}`, 0]));

  addEvents(events: SimulationEvent[]): void {
    for (const { category, name } of events)
      this.countsByKey.set(`${category} ${name}`, this.getCount(category, name) + 1);
  }

  getCount(category: SimulationEvent["category"], name: string): number {
    return this.countsByKey.get(`${category} ${name}`) ?? 0;
  }

  formatTotals(): string {
    const lines = [...this.countsByKey].map(([key, count]) => `${key}: ${count}`);
    return lines.sort().join("\n");
  }
}
