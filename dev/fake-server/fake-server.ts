import { systemClock } from "@/lib/device/clock";
import { FakeAccounts } from "./accounts";
import { findFaultProblem, SLOW_REPLY_DELAY_MS, type Fault } from "./faults";
import { FakeMapStore } from "./map-store";
import type { FakeReply, FakeRequest } from "./messages";
import { FakeProblem } from "./problem";
import { FakeResponseStore } from "./response-store";
import { routeRequest, type Routes } from "./router";
import { createRoutes } from "./routes";
import { FakeSingleSignOn } from "./single-sign-on";
import { FakeSurveyStore } from "./survey-store";

/**
 * The routes that the phone calls, served from memory with no transport and no I/O. It has no admin
 * routes: data is set up through its stores. `test/contract` holds it to the real server's behaviour.
 */
export class FakeServer {
  fault: Fault = "none";
  readonly accounts = new FakeAccounts();
  readonly singleSignOn = new FakeSingleSignOn(this.accounts);
  readonly maps = new FakeMapStore();
  readonly surveys: FakeSurveyStore;
  readonly responses: FakeResponseStore;
  private readonly routes: Routes;

  constructor(private readonly clock = systemClock) {
    this.surveys = new FakeSurveyStore(clock);
    this.responses = new FakeResponseStore(clock);
    this.routes = createRoutes(this);
  }

  /** Resolves to undefined while `fault` is "unreachable". */
  async handleRequest(request: FakeRequest): Promise<FakeReply | undefined> {
    const { fault } = this;
    if (fault === "unreachable") return undefined;
    if (fault === "slow") {
      await new Promise<void>((resolve) => this.clock.startTimer(resolve, SLOW_REPLY_DELAY_MS));
    }
    try {
      return findFaultProblem(fault, request)?.toReply() ?? (await routeRequest(this.routes, request));
    } catch (error) {
      if (error instanceof FakeProblem) return error.toReply();
      throw error;
    }
  }
}
