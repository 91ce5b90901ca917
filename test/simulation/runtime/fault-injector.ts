import type { EventLog } from "./event-log";
import type { SeededRandom } from "./seeded-random";

/** The probability of each fault at each opportunity, in a seed that enables it. */
export const FAULT_PROBABILITIES = {
  droppedRequest: 0.08,
  lostReply: 0.2,
  lateRequest: 0.1,
  captivePortal: 0.06,
  status401: 0.02,
  revokedToken: 0.05,
  status429: 0.04,
  status5xx: 0.06,
  status5xxAfterDelivery: 0.08,
  cutUpload: 0.2,
  failedStatement: 0.007,
  failedCommit: 0.06,
  failedRollback: 0.4,
  failedFileImport: 0.08,
  failedFileDelete: 0.25,
  failedSecureStoreWrite: 0.2,
  clockJumpForward: 0.2,
  clockJumpBackward: 0.2,
  restartAtStatement: 0.002,
  restartAtCommit: 0.015,
  restartAtFileOperation: 0.02,
  restartAtRequest: 0.02,
};

export type FaultKind = keyof typeof FAULT_PROBABILITIES;

const ENABLED_KIND_FRACTION = 0.6;

/** Each seed enables a subset of the kinds, because a frequent fault can hide the effects of another. */
export class FaultInjector {
  private enabledKinds: string[] = [];

  constructor(
    private readonly random: SeededRandom,
    private readonly log: EventLog,
  ) {}

  startFaults(): void {
    this.enabledKinds = Object.keys(FAULT_PROBABILITIES).filter(() =>
      this.random.drawBoolean(ENABLED_KIND_FRACTION),
    );
  }

  stopFaults(): void {
    this.enabledKinds = [];
  }

  /** When this returns true the fault is logged, and the caller must cause it. */
  drawFault(kind: FaultKind, detail = ""): boolean {
    const isInjected = this.enabledKinds.includes(kind) && this.random.drawBoolean(FAULT_PROBABILITIES[kind]);
    if (isInjected) this.log.recordEvent("fault", kind, detail);
    return isInjected;
  }
}
