import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runEntryPoint, startServerProcess, type ServerProcess } from "../processes.ts";
import { startS3Server, type S3Server } from "../../test/support/s3-server.ts";
import { PostgresCluster } from "./postgres-cluster.ts";
import { startWebhookReceiver, type WebhookReceiver } from "./webhook-receiver.ts";

const ENTRY_POINT = "dist/main.js";
const PROBLEM_LOG_PATTERN = /^\{"level":[456]0,/;

type Teardown = () => unknown;

/** Runs the registered functions in reverse order. */
export class TeardownStack {
  private readonly teardowns: Teardown[] = [];
  private completion: Promise<void> | undefined;

  addTeardown(teardown: Teardown): void {
    this.teardowns.push(teardown);
  }

  /** A second call returns the first one's promise. */
  runTeardowns(): Promise<void> {
    this.completion ??= this.runInReverse();
    return this.completion;
  }

  private async runInReverse(): Promise<void> {
    for (const teardown of this.teardowns.toReversed()) await teardown();
  }
}

/** One server process, which keeps its port when it is restarted. */
class SupervisedServer {
  /** Lines at the level `warn` or above. */
  problemLineCount = 0;
  hasCrashed = false;
  private serverProcess: ServerProcess | undefined;
  private killController = new AbortController();

  constructor(private readonly environment: Record<string, string>) {}

  getProcess(): ServerProcess {
    if (!this.serverProcess) throw new Error("the server has not been started");
    return this.serverProcess;
  }

  async start(): Promise<void> {
    this.killController = new AbortController();
    const { signal } = this.killController;
    const PORT = this.serverProcess ? new URL(this.serverProcess.baseUrl).port : "0";
    this.serverProcess = await startServerProcess(ENTRY_POINT, { ...this.environment, PORT }, signal);
    this.serverProcess.logLines.on("line", (line) => {
      if (PROBLEM_LOG_PATTERN.test(line)) this.problemLineCount++;
    });
    void this.serverProcess.exitCode.then(() => (this.hasCrashed ||= !signal.aborted));
  }

  /** Starts another process with the same settings, and returns its standard error. */
  async attemptStart(): Promise<string> {
    // The running server holds this port, so a process that gets as far as listening exits too.
    const PORT = new URL(this.getProcess().baseUrl).port;
    return (await runEntryPoint([ENTRY_POINT], { ...this.environment, PORT })).stderr;
  }

  /** Sends SIGKILL. */
  async kill(): Promise<void> {
    this.killController.abort();
    await this.serverProcess?.exitCode;
  }
}

export interface DeploymentOptions {
  hasSecondServer?: boolean;
  usesS3?: boolean;
}

export interface Deployment {
  cluster: PostgresCluster;
  /** The server that a fault strikes: the first of `servers`. */
  server: SupervisedServer;
  servers: SupervisedServer[];
  /** The directory that holds the stored files, also those of the S3 server. */
  mediaDirectory: string;
  s3Server: S3Server | undefined;
  receiver: WebhookReceiver;
}

/** Creates everything but the server processes, which the caller starts. */
export async function createDeployment(
  { hasSecondServer, usesS3 }: DeploymentOptions,
  teardowns: TeardownStack,
): Promise<Deployment> {
  const directory = await mkdtemp(join(tmpdir(), "cairnfield-faults-"));
  teardowns.addTeardown(() => rm(directory, { recursive: true, force: true, maxRetries: 3 }));
  const cluster = await PostgresCluster.createCluster();
  teardowns.addTeardown(() => cluster.close());
  await cluster.start();
  const receiver = await startWebhookReceiver(directory);
  teardowns.addTeardown(() => receiver.close());
  const s3Server = usesS3 ? await startS3Server() : undefined;
  teardowns.addTeardown(() => s3Server?.close());
  const mediaDirectory = s3Server?.bucketDirectory ?? join(directory, "media");
  await mkdir(mediaDirectory, { recursive: true });

  const environment = {
    DATABASE_URL: cluster.databaseUrl,
    PUBLIC_URL: "https://surveys.example.org",
    OUTBOUND_ALLOWED_HOSTS: "127.0.0.1",
    NODE_EXTRA_CA_CERTS: receiver.certificatePath,
    TMPDIR: directory,
    ...(s3Server?.settings ?? { MEDIA_DIRECTORY: mediaDirectory }),
  };
  const server = new SupervisedServer(environment);
  const servers = hasSecondServer ? [server, new SupervisedServer(environment)] : [server];
  return { cluster, server, servers, mediaDirectory, s3Server, receiver };
}
