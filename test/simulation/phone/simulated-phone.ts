import { randomUUID } from "node:crypto";
import { inspect } from "node:util";
import { fromPartial } from "@total-typescript/shoehorn";
import { RequestError } from "@/lib/api/request-failure";
import type { DeviceServices } from "@/lib/device/device-services";
import { createAppServices, type AppServices } from "@/lib/services/app-services";
import { FakeTileStore } from "@/test/fake-tile-store";
import type { Runtime } from "../runtime/runtime";
import { AppProcess } from "./app-process";
import { FaultyNetwork } from "./faulty-network";
import { FaultyStorage, InjectedStorageError } from "./faulty-storage";
import { createFileUploader, createHttpAdapter } from "./http-services";

const START_TIME_MS = Date.parse("2027-05-14T09:41:00Z");

function isCausedByFault(error: unknown): boolean {
  if (error instanceof RequestError || error instanceof InjectedStorageError) return true;
  return error instanceof Error && isCausedByFault(error.cause);
}

/** Runs the app's real services on faulty storage and a faulty network. */
export class SimulatedPhone {
  readonly storage: FaultyStorage;
  readonly network: FaultyNetwork;
  /** The error of the wall clock. Timers are not affected by it. */
  clockOffsetMs = 0;
  private appProcess: AppProcess;
  private services: AppServices | undefined;
  private uuidCount = 0;

  constructor(private readonly runtime: Runtime) {
    this.storage = new FaultyStorage(runtime);
    this.network = new FaultyNetwork(runtime);
    this.appProcess = new AppProcess(runtime);
  }

  get isAppRunning(): boolean {
    return this.services !== undefined && this.appProcess.isRunning;
  }

  terminateApp(): void {
    this.appProcess.terminateProcess();
    this.services = undefined;
    this.storage.discardOpenTransaction();
  }

  /** A fault can end the launch, which leaves `isAppRunning` false. */
  async launchApp(): Promise<void> {
    this.appProcess = new AppProcess(this.runtime);
    await this.runInProcess(async () => {
      const services = await createAppServices(this.createDevice(this.appProcess));
      await services.authService.restoreSession();
      services.syncService.startAutomaticSync();
      this.services = services;
    });
  }

  /** Resolves when `action` ends, fails or is cut short by the end of the process. */
  runAction(action: (services: AppServices) => Promise<void>): Promise<void> {
    const { services } = this;
    if (!services) throw new Error("the app is not running");
    return this.runInProcess(() => action(services));
  }

  private async runInProcess(work: () => Promise<void>): Promise<void> {
    const { log } = this.runtime;
    try {
      await Promise.race([work(), this.appProcess.terminated]);
    } catch (error) {
      if (isCausedByFault(error)) log.recordEvent("action", "dismissError");
      else log.recordViolation("unexpectedError", inspect(error));
    }
  }

  private createDevice(appProcess: AppProcess): DeviceServices {
    const { storage, network } = this;
    const { scheduler } = this.runtime;
    const httpDependencies = { appProcess, network, scheduler, storedFiles: storage.storedFiles };
    return fromPartial({
      openSqliteConnection: async () => storage.createConnection(appProcess),
      files: storage.createFileStore(appProcess),
      tileStore: new FakeTileStore(),
      secureStore: storage.createSecureStore(appProcess),
      httpAdapter: createHttpAdapter(httpDependencies),
      uploadFile: createFileUploader(httpDependencies),
      network: network.monitor,
      clock: {
        getCurrentTime: () => new Date(START_TIME_MS + scheduler.elapsedMs + this.clockOffsetMs),
        startTimer: appProcess.startTimer,
      },
      lifecycle: { addForegroundListener: () => () => undefined },
      keepScreenAwake: (work: Promise<void>) => work,
      createUuid: () => this.createUuid(),
      preferredLanguages: ["en"],
    });
  }

  /** The first group is a counter, so ids sort and are logged identically in every run of a seed. */
  private createUuid(): string {
    this.uuidCount += 1;
    return randomUUID().replace(/^\w{8}/, String(this.uuidCount).padStart(8, "0"));
  }
}
