import type { AppLifecycle } from "@/lib/device/app-lifecycle";
import type { PermissionName, Permissions, PermissionStatus } from "@/lib/device/permissions";

/** Grants every permission that `setDenied` has not denied. */
export class FakePermissions implements Permissions {
  private readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: "granted",
    microphone: "granted",
    location: "granted",
  };
  private isLocationApproximate = false;
  private readonly foregroundListeners = new Set<(isInForeground: boolean) => void>();

  getStatus = (name: PermissionName): Promise<PermissionStatus> => Promise.resolve(this.statuses[name]);

  requestPermission = this.getStatus;

  isPreciseLocationOff = (): Promise<boolean> => Promise.resolve(this.isLocationApproximate);

  openSystemSettings = (): Promise<void> => {
    alert("A phone opens its settings here. In the preview, use the switches beside the app.");
    return Promise.resolve();
  };

  setDenied(name: PermissionName, isDenied: boolean): void {
    this.changeSystemSetting(() => (this.statuses[name] = isDenied ? "denied" : "granted"));
  }

  setLocationApproximate(isApproximate: boolean): void {
    this.changeSystemSetting(() => (this.isLocationApproximate = isApproximate));
  }

  /** Reports each change as a visit to the system settings: the app leaves the foreground and returns. */
  wrapLifecycle(lifecycle: AppLifecycle): AppLifecycle {
    return {
      addForegroundListener: (listener) => {
        const removeListener = lifecycle.addForegroundListener(listener);
        this.foregroundListeners.add(listener);
        return () => {
          removeListener();
          this.foregroundListeners.delete(listener);
        };
      },
    };
  }

  private changeSystemSetting(applyChange: () => void): void {
    for (const listener of this.foregroundListeners) listener(false);
    applyChange();
    for (const listener of this.foregroundListeners) listener(true);
  }
}
