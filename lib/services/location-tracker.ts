import type { Geopoint } from "@cairnfield/form-engine";
import type { DeviceServices } from "@/lib/device/device-services";
import type { LocationFix } from "@/lib/device/location";
import { getFixAgeMs, MAX_FIX_AGE_MS, type FixTiming } from "./fix-freshness";

/** At this interval the permission and the system setting are read, and a silent watch is probed. */
const CHECK_INTERVAL_MS = 3000;

export type LocationBlocker = "undetermined" | "denied" | "disabled" | "approximate";
/** Only a fresh fix is ever `ready`. */
export type LocationState =
  { status: LocationBlocker | "searching" } | { status: "ready"; geopoint: Geopoint };

export const SEARCHING_STATE: LocationState = { status: "searching" };

type TrackerDependencies = Pick<DeviceServices, "location" | "permissions" | "lifecycle" | "clock">;

/** Runs one position watch while it has a listener and the app is in the foreground. */
export class LocationTracker {
  private state = SEARCHING_STATE;
  private readonly listeners = new Set<() => void>();
  private isRunning = false;
  private lastTiming: FixTiming | undefined;
  /** When the watch started or last gave a fresh fix. */
  private lastActivityAtMs = 0;
  private fixExpiresAtMs = 0;
  private stopWatch: (() => void) | undefined;
  private stopProbe: (() => void) | undefined;
  private cancelCheckTimer: (() => void) | undefined;
  private cancelExpiryTimer: (() => void) | undefined;
  private removeForegroundListener: (() => void) | undefined;

  constructor(private readonly dependencies: TrackerDependencies) {}

  getState = (): LocationState => this.state;

  /** Returns a function that removes the listener. Never shows a system prompt. */
  addListener = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    if (this.listeners.size === 1) {
      this.removeForegroundListener = this.dependencies.lifecycle.addForegroundListener((isInForeground) =>
        isInForeground ? this.startTracking() : this.stopTracking(),
      );
      this.startTracking();
    }
    return () => {
      this.listeners.delete(listener);
      if (this.listeners.size > 0) return;
      this.removeForegroundListener?.();
      this.stopTracking();
      this.state = SEARCHING_STATE;
    };
  };

  /** Checks the age again, because the expiry timer fires late when the JavaScript thread is busy. */
  findFreshGeopoint(): Geopoint | undefined {
    const isFresh = this.dependencies.clock.getCurrentTime().getTime() < this.fixExpiresAtMs;
    return this.state.status === "ready" && isFresh ? this.state.geopoint : undefined;
  }

  /** Shows the system's permission prompt where it still asks. Never rejects. */
  async requestPermission(): Promise<void> {
    await this.dependencies.permissions
      .requestPermission("location")
      .catch((error: unknown) => console.warn("requesting the location permission failed", error));
    await this.checkAvailability();
  }

  async requestEnable(): Promise<void> {
    await this.dependencies.location.requestEnable();
    await this.checkAvailability();
  }

  private startTracking(): void {
    this.isRunning = true;
    void this.checkAvailability();
  }

  private stopTracking(): void {
    this.isRunning = false;
    this.cancelCheckTimer?.();
    this.stopWatches();
    if (this.state.status === "ready") this.setState(SEARCHING_STATE);
  }

  private async findBlocker(): Promise<LocationBlocker | undefined> {
    const { location, permissions } = this.dependencies;
    // First, because iOS reports the permission as denied while location services are off.
    if (!(await location.isEnabled())) return "disabled";
    const status = await permissions.getStatus("location");
    if (status !== "granted") return status;
    // Without Precise Location, iOS gives a few fixes an hour, each kilometres off.
    return (await permissions.isPreciseLocationOff()) ? "approximate" : undefined;
  }

  private async checkAvailability(): Promise<void> {
    const blocker = await this.findBlocker().catch((error: unknown): LocationBlocker => {
      console.warn("reading the location availability failed", error);
      return "disabled";
    });
    if (!this.isRunning) return;
    this.cancelCheckTimer?.();
    this.cancelCheckTimer = this.dependencies.clock.startTimer(
      () => void this.checkAvailability(),
      CHECK_INTERVAL_MS,
    );

    if (blocker) {
      this.stopWatches();
      if (this.state.status !== blocker) this.setState({ status: blocker });
      return;
    }
    if (this.state.status !== "ready") this.setState(SEARCHING_STATE);
    this.updateWatches();
  }

  /**
   * A phone that is not moving can stop reporting, and a new watch makes it measure again. That probe runs
   * beside the first watch, because a receiver with no signal needs half a minute without interruption.
   */
  private updateWatches(): void {
    const nowMs = this.dependencies.clock.getCurrentTime().getTime();
    if (!this.stopWatch) {
      this.lastActivityAtMs = nowMs;
      this.stopWatch = this.startWatch();
    }
    const isSilent = Math.abs(nowMs - this.lastActivityAtMs) >= CHECK_INTERVAL_MS;
    this.stopProbe?.();
    this.stopProbe = isSilent ? this.startWatch() : undefined;
  }

  private startWatch(): () => void {
    return this.dependencies.location.watchPosition(
      (fix) => this.handleFix(fix),
      (error) => {
        console.info("a position watch ended; restarting at the next check", error);
        this.stopWatches();
      },
    );
  }

  private stopWatches(): void {
    this.stopWatch?.();
    this.stopProbe?.();
    this.stopWatch = this.stopProbe = undefined;
  }

  private handleFix({ lat, lon, accuracyM, timestampMs }: LocationFix): void {
    const { clock } = this.dependencies;
    if (timestampMs === this.lastTiming?.timestampMs && this.state.status === "ready") return;
    const timing = { timestampMs, receivedAtMs: clock.getCurrentTime().getTime() };
    const remainingMs = MAX_FIX_AGE_MS - getFixAgeMs(timing, this.lastTiming);
    this.lastTiming = timing;
    if (remainingMs <= 0) return;

    this.lastActivityAtMs = timing.receivedAtMs;
    this.fixExpiresAtMs = timing.receivedAtMs + remainingMs;
    this.cancelExpiryTimer?.();
    this.cancelExpiryTimer = clock.startTimer(() => {
      if (this.state.status === "ready") this.setState(SEARCHING_STATE);
    }, remainingMs);
    this.setState({ status: "ready", geopoint: { lat, lon, accuracyM, source: "gps" } });
  }

  private setState(state: LocationState): void {
    if (state === this.state) return;
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
