import type { ProblemCode } from "../../src/http/problem.ts";
import { runProgram } from "./commands.ts";
import type { Deployment, DeploymentOptions, TeardownStack } from "./deployment.ts";
import {
  attachVolume,
  detachVolume,
  fillVolume,
  freeVolume,
  mountSmallVolume,
  unmountVolume,
} from "./media-faults.ts";

export interface Scenario extends DeploymentOptions {
  name: string;
  /** Runs before the servers start. */
  prepare?: (deployment: Deployment, teardowns: TeardownStack) => Promise<void>;
  /** Whether the export is large, and the fault waits until it has written rows and must interrupt it. */
  targetsExport?: boolean;
  injectFault: (deployment: Deployment) => Promise<void>;
  /** By default, a few seconds. */
  durationMs?: number;
  /** What `/health` must report during the fault. */
  healthProblem?: ProblemCode;
  /** Does only what the machine or its service manager would. */
  removeFault?: (deployment: Deployment) => void | Promise<void>;
}

async function killExportProcess({ server }: Deployment): Promise<void> {
  const pid = await runProgram("pgrep", ["-P", String(server.getProcess().pid), "-f", "export-worker"]);
  process.kill(Number(pid), "SIGKILL");
}

/** Those that wait for a lease or a heartbeat to expire come first, so that the others run meanwhile. */
export const SCENARIOS: Scenario[] = [
  {
    name: "postgres-frozen",
    injectFault: ({ cluster }) => cluster.freeze(),
    // Longer than a phone's timeout, so that a request which only waits fails the run.
    durationMs: 35_000,
    healthProblem: "database_unavailable",
    removeFault: ({ cluster }) => cluster.unfreeze(),
  },
  {
    name: "postgres-restart",
    injectFault: ({ cluster }) => cluster.stop("fast"),
    healthProblem: "database_unavailable",
    removeFault: ({ cluster }) => cluster.start(),
  },
  {
    name: "postgres-crash",
    injectFault: ({ cluster }) => cluster.stop("immediate"),
    healthProblem: "database_unavailable",
    removeFault: ({ cluster }) => cluster.start(),
  },
  {
    name: "server-killed",
    injectFault: ({ server }) => server.kill(),
    removeFault: ({ server }) => server.start(),
  },
  { name: "one-of-two-killed", hasSecondServer: true, injectFault: ({ server }) => server.kill() },
  {
    name: "server-killed-in-export",
    targetsExport: true,
    injectFault: ({ server }) => server.kill(),
    removeFault: ({ server }) => server.start(),
  },
  { name: "export-process-killed", targetsExport: true, injectFault: killExportProcess },
  {
    name: "media-full",
    prepare: mountSmallVolume,
    injectFault: fillVolume,
    healthProblem: "storage_unavailable",
    removeFault: freeVolume,
  },
  {
    name: "media-missing",
    injectFault: detachVolume,
    healthProblem: "storage_unavailable",
    removeFault: attachVolume,
  },
  {
    name: "media-unmounted",
    injectFault: unmountVolume,
    healthProblem: "storage_unavailable",
    removeFault: attachVolume,
  },
  {
    name: "s3-stopped",
    usesS3: true,
    injectFault: async ({ s3Server }) => s3Server?.stop(),
    healthProblem: "storage_unavailable",
    removeFault: ({ s3Server }) => s3Server?.restart(),
  },
];
