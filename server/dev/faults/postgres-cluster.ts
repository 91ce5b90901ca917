import { once } from "node:events";
import { chown, mkdtemp, readFile, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { z } from "zod";
import { listChildPids, runProgram } from "./commands.ts";

type Owner = { uid: number; gid: number } | undefined;

/** PostgreSQL refuses to run as root. */
async function findOwner(): Promise<Owner> {
  if (process.getuid?.() !== 0) return undefined;
  const uid = Number(await runProgram("id", ["-u", "nobody"]));
  return { uid, gid: Number(await runProgram("id", ["-g", "nobody"])) };
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = z.object({ port: z.int() }).parse(server.address());
  await once(server.close(), "close");
  return port;
}

/** A PostgreSQL server in a temporary directory, on a loopback port, with the default durability. */
export class PostgresCluster {
  readonly databaseUrl: string;
  private isRunning = false;
  private frozenPids: number[] = [];

  private constructor(
    private readonly dataDirectory: string,
    private readonly port: number,
    private readonly owner: Owner,
  ) {
    this.databaseUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  /** The cluster is not yet running. */
  static async createCluster(): Promise<PostgresCluster> {
    const dataDirectory = await mkdtemp(join(tmpdir(), "cairnfield-postgres-"));
    const owner = await findOwner();
    if (owner) await chown(dataDirectory, owner.uid, owner.gid);
    const cluster = new PostgresCluster(dataDirectory, await findFreePort(), owner);
    await cluster.runTool("initdb", ["-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-sync"]);
    return cluster;
  }

  async start(): Promise<void> {
    const options = `-p ${this.port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
    await this.runTool("pg_ctl", ["start", "-o", options, "-l", "postgres.log"]);
    this.isRunning = true;
  }

  /** "immediate" writes no checkpoint, so the next start runs crash recovery. */
  async stop(mode: "fast" | "immediate"): Promise<void> {
    await this.runTool("pg_ctl", ["stop", "-m", mode]);
    this.isRunning = false;
  }

  /** Suspends every process: connections stay open, and nothing answers. */
  async freeze(): Promise<void> {
    const postmasterPid = Number.parseInt(await readFile(join(this.dataDirectory, "postmaster.pid"), "utf8"));
    process.kill(postmasterPid, "SIGSTOP");
    this.frozenPids = [...(await listChildPids(postmasterPid)), postmasterPid];
    for (const pid of this.frozenPids) process.kill(pid, "SIGSTOP");
  }

  unfreeze(): void {
    for (const pid of this.frozenPids.splice(0)) process.kill(pid, "SIGCONT");
  }

  async close(): Promise<void> {
    this.unfreeze();
    if (this.isRunning) await this.stop("immediate");
    await rm(this.dataDirectory, { recursive: true });
  }

  private async runTool(name: string, toolArguments: string[]): Promise<void> {
    // Debian keeps these tools off PATH. Without pg_config, the empty directory leaves the search to PATH.
    const toolDirectory = await runProgram("pg_config", ["--bindir"]).catch(() => "");
    await runProgram(join(toolDirectory, name), ["-D", this.dataDirectory, ...toolArguments], {
      ...this.owner,
      cwd: this.dataDirectory,
    });
  }
}
