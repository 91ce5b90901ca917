import { createContext, use } from "react";
import type { DeviceServices } from "@/lib/device/device-services";

export const ServicesContext = createContext<DeviceServices | null>(null);

export function useDeviceServices(): DeviceServices {
  const services = use(ServicesContext);
  if (!services) throw new Error("useDeviceServices was called outside ServicesContext");
  return services;
}
