import { spawn, type ChildProcess } from "node:child_process";
import { randomBytes } from "node:crypto";
import { on, once } from "node:events";
import { mkdir, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { createInterface } from "node:readline";

const BUCKET = "media";
const ACCESS_KEY_ID = "cairnfield";
const LISTENING_LOG_PATTERN = /Starting s3 server on \[(http:\/\/127\.0\.0\.1:\d+)/;

export interface S3Server {
  /** The environment variables that make a Cairnfield server use the bucket. */
  settings: Record<
    "S3_ENDPOINT" | "S3_BUCKET" | "S3_REGION" | "S3_ACCESS_KEY_ID" | "S3_SECRET_ACCESS_KEY" | "S3_PATH_STYLE",
    string
  >;
  /** Holds each object as a file, at its key. Only read it: the server caches directory listings. */
  bucketDirectory: string;
  /** Kills the server and keeps its objects. */
  stop(): Promise<void>;
  /** Starts a stopped server again, on the same port. */
  restart(): Promise<void>;
  /** Kills the server and deletes its objects. */
  close(): Promise<void>;
}

async function spawnRclone(
  rootDirectory: string,
  address: string,
  secretAccessKey: string,
): Promise<{ child: ChildProcess; endpoint: string }> {
  const authKey = `${ACCESS_KEY_ID},${secretAccessKey}`;
  const options = ["--config", "", "--addr", address, "--auth-key", authKey];
  const child = spawn("rclone", ["serve", "s3", rootDirectory, ...options], {
    stdio: ["ignore", "ignore", "pipe"],
  });
  await once(child, "spawn");
  const logLines: string[] = [];
  for await (const [line] of on(createInterface({ input: child.stderr }), "line", { close: ["close"] })) {
    const endpoint = LISTENING_LOG_PATTERN.exec(String(line))?.[1];
    if (endpoint) return { child, endpoint };
    logLines.push(String(line));
  }
  throw new Error(`rclone serve s3 exited before listening: ${logLines.join("\n")}`);
}

/** Starts `rclone serve s3` (rclone 1.73 or later) with one empty bucket on a free loopback port. */
export async function startS3Server(): Promise<S3Server> {
  const rootDirectory = await mkdtemp(join(tmpdir(), "cairnfield-s3-"));
  const bucketDirectory = join(rootDirectory, BUCKET);
  await mkdir(bucketDirectory);
  const secretAccessKey = randomBytes(20).toString("hex");
  let rclone = await spawnRclone(rootDirectory, "127.0.0.1:0", secretAccessKey);

  async function stopServer(): Promise<void> {
    if (rclone.child.kill("SIGKILL")) await once(rclone.child, "exit");
  }

  return {
    settings: {
      S3_ENDPOINT: rclone.endpoint,
      S3_BUCKET: BUCKET,
      S3_REGION: "us-east-1",
      S3_ACCESS_KEY_ID: ACCESS_KEY_ID,
      S3_SECRET_ACCESS_KEY: secretAccessKey,
      S3_PATH_STYLE: "true",
    },
    bucketDirectory,
    stop: stopServer,
    async restart() {
      rclone = await spawnRclone(rootDirectory, new URL(rclone.endpoint).host, secretAccessKey);
    },
    async close() {
      await stopServer();
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };
}
