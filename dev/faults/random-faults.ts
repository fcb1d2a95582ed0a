import { setTimeout as delay } from "node:timers/promises";
import { ServiceError } from "@solewright/domain";
import type { Fault, Interceptor } from "./harness/fault-proxy";
import { expireTokens, expireUnsentWork } from "./harness/test-backend";
import type { Random, Scenario } from "./scenario-state";

const FAULT_PERCENTAGE = 12;
const MAX_DELIVERY_DELAY_MS = 600;

const NETWORK_FAULTS: Record<string, (random: Random) => Fault> = {
  "dropped requests": () => "drop_request",
  "dropped replies": () => "drop_reply",
  "cut bodies": () => "cut_body",
  "late deliveries": ({ getInteger }) => ({
    after: delay(getInteger(MAX_DELIVERY_DELAY_MS)),
  }),
  "5xx and 429 replies": ({ pickItem }) =>
    pickItem([
      { status: 502 },
      new ServiceError("internal"),
      new ServiceError("unavailable"),
      new ServiceError("rate_limited"),
    ]),
};

export function createRandomInterceptor(
  random: Random,
  countEvent: Scenario["countEvent"],
): Interceptor {
  return () => {
    countEvent("requests");
    if (random.getInteger(100) >= FAULT_PERCENTAGE) return undefined;
    const [name, createFault] = random.pickItem(Object.entries(NETWORK_FAULTS));
    countEvent(name);
    return createFault(random);
  };
}

const DISRUPTIONS: Record<string, (scenario: Scenario) => Promise<void>> = {
  "app kills": ({ app }) => app.restart(),
  "offline periods": ({ app }) => app.setConnected(false),
  "expired access tokens": ({ app, userId }) =>
    expireTokens(app.backend, userId, "access"),
  "expired sign-ins": ({ app, userId }) =>
    expireTokens(app.backend, userId, "access_and_refresh"),
  "server clean-ups": ({ app, userId }) =>
    expireUnsentWork(app.backend, userId),
};

export async function runRandomDisruption(scenario: Scenario): Promise<void> {
  const [name, disrupt] = scenario.random.pickItem(Object.entries(DISRUPTIONS));
  await disrupt(scenario);
  scenario.countEvent(name);
}
