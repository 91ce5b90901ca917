import type { AppServices } from "@/lib/services/app-services";
import type { ResponseModel } from "./checks/response-model";
import type { SimulatedPhone } from "./phone/simulated-phone";
import type { Runtime } from "./runtime/runtime";
import type { Scenario } from "./workload/scenario";

/** Everything that belongs to one seed. */
export interface Simulation extends Runtime, Scenario {
  phone: SimulatedPhone;
  model: ResponseModel;
}

/** Something that the user does in the running app. It calls the services as the screens do. */
export type UserAction = (simulation: Simulation, services: AppServices) => Promise<void>;
