import assert from "node:assert/strict";
import { setMaxListeners } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { ApiClient } from "../../bench/api-client.ts";
import { problemSchema } from "../../src/http/problem.ts";
import { waitUntil } from "./commands.ts";
import { createDeployment, type Deployment, type TeardownStack } from "./deployment.ts";
import { ExportClient } from "./export-client.ts";
import { PHONE_COUNT, PhoneFleet } from "./phone-fleet.ts";
import { PhoneTransport } from "./phone-transport.ts";
import type { Scenario } from "./scenarios.ts";
import { seedDeployment } from "./seed.ts";
import { verifyFiles, verifyRevisions, verifyWebhookEvents } from "./verification.ts";

const DEFAULT_FAULT_DURATION_MS = 4_000;
const SMALL_EXPORT_ROW_COUNT = 500;
const LARGE_EXPORT_ROW_COUNT = 20_000;
const MAX_PROBLEM_LINE_COUNT = 50;

export type ResultRow = Record<string, string | number>;

function getSecondsBetween(startTimeMs: number, endTimeMs: number): number {
  return Number(((endTimeMs - startTimeMs) / 1000).toFixed(1));
}

/** One scenario on its own deployment. Each method rejects if the server breaks a promise. */
export class ScenarioRun {
  private faultEndTimeMs = 0;
  private exportId = "";

  private constructor(
    private readonly scenario: Scenario,
    private readonly deployment: Deployment,
    private readonly surveyId: string,
    /** Calls the last server, which is running after every scenario. */
    private readonly admin: ApiClient,
    private readonly exportClient: ExportClient,
    private readonly transport: PhoneTransport,
    private readonly fleet: PhoneFleet,
  ) {}

  /** Starts the deployment and its load. */
  static async startRun(scenario: Scenario, teardowns: TeardownStack): Promise<ScenarioRun> {
    const deployment = await createDeployment(scenario, teardowns);
    await scenario.prepare?.(deployment, teardowns);
    for (const server of deployment.servers) {
      teardowns.addTeardown(() => server.kill());
      await server.start();
    }
    const exportRowCount = scenario.targetsExport ? LARGE_EXPORT_ROW_COUNT : SMALL_EXPORT_ROW_COUNT;
    const seededData = await seedDeployment(deployment, exportRowCount);
    const { adminToken, memberToken, phoneSurveyId } = seededData;
    const baseUrls = deployment.servers.map((server) => server.getProcess().baseUrl);
    const admin = new ApiClient(baseUrls.at(-1) ?? "", adminToken);

    const abortController = new AbortController();
    setMaxListeners(PHONE_COUNT, abortController.signal);
    teardowns.addTeardown(() => abortController.abort());
    const transport = new PhoneTransport(baseUrls, memberToken, abortController.signal);
    const fleet = new PhoneFleet(transport, phoneSurveyId);
    const exportClient = new ExportClient(admin, seededData);
    return new ScenarioRun(scenario, deployment, phoneSurveyId, admin, exportClient, transport, fleet);
  }

  /** Injects the fault while the phones send and an export runs, removes it, and lets the phones finish. */
  async runFault(): Promise<void> {
    const { scenario, deployment } = this;
    await this.waitForUploads();
    await this.startExport();

    await scenario.injectFault(deployment);
    await Promise.all([sleep(scenario.durationMs ?? DEFAULT_FAULT_DURATION_MS), this.verifyHealthProblem()]);
    this.faultEndTimeMs = performance.now();
    await scenario.removeFault?.(deployment);

    await this.waitForUploads();
    await this.fleet.stop();
  }

  async verifyOutcome(): Promise<ResultRow> {
    const { scenario, deployment, surveyId, admin, exportClient, transport, fleet, faultEndTimeMs } = this;
    const webhookTime = verifyWebhookEvents(deployment, fleet).then(() => performance.now());
    const [webhookTimeMs, exportOutcome] = await Promise.all([
      webhookTime,
      exportClient.verifyExport(this.exportId),
    ]);
    // A failed export's retry has already shown that jobs run again.
    if (exportOutcome === "completed") await exportClient.verifyFile(await exportClient.createExport());
    if (scenario.targetsExport) assert.equal(exportOutcome, "interrupted");
    await verifyRevisions(deployment, surveyId, fleet);
    await verifyFiles(deployment, surveyId, fleet, admin);
    await admin.getJson("/health");

    assert(!deployment.servers.some(({ hasCrashed }) => hasCrashed), "a server process exited by itself");
    const problemLineCount = deployment.servers.reduce((sum, server) => sum + server.problemLineCount, 0);
    assert(problemLineCount <= MAX_PROBLEM_LINE_COUNT, `the log has ${problemLineCount} warnings and errors`);

    const firstFile = fleet.files.find(({ acknowledgedAtMs }) => acknowledgedAtMs > faultEndTimeMs);
    assert(firstFile);
    const outcomes = [...transport.countsByOutcome].map(([outcome, count]) => `${outcome}: ${count}`);
    return {
      revisions: fleet.revisions.length,
      files: fleet.files.length,
      retries: transport.retryCount,
      replies: outcomes.sort().join(", "),
      "recovery, s": getSecondsBetween(faultEndTimeMs, firstFile.acknowledgedAtMs),
      "webhooks, s": getSecondsBetween(faultEndTimeMs, webhookTimeMs),
      export: exportOutcome,
      "log lines": problemLineCount,
    };
  }

  private waitForUploads(): Promise<void> {
    const expectedCount = this.fleet.files.length + PHONE_COUNT;
    return waitUntil("the phones upload files", () => {
      this.fleet.assertNoPhoneFailed();
      return this.fleet.files.length >= expectedCount;
    });
  }

  private async startExport(): Promise<void> {
    this.exportId = await this.exportClient.createExport();
    await waitUntil("the export starts", async () => {
      const { responseCount, processedCount } = await this.exportClient.getExport(this.exportId);
      return this.scenario.targetsExport ? processedCount > 0 : responseCount !== null;
    });
  }

  private async verifyHealthProblem(): Promise<void> {
    const { healthProblem } = this.scenario;
    if (!healthProblem) return;
    await waitUntil(`/health reports ${healthProblem}`, async () => {
      const reply = await fetch(`${this.deployment.server.getProcess().baseUrl}/health`);
      return problemSchema.safeParse(await reply.json()).data?.code === healthProblem;
    });
  }
}
