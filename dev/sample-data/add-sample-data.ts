import { v4 as createUuid } from "uuid";
import type { AdjustableClock } from "../backends/adjustable-clock";
import type { BackendDriver } from "../backends/backend-driver";
import { applySampleEvent } from "./apply-sample-event";
import { CLOSED_ORDERS } from "./closed-orders";
import { OPEN_ORDERS } from "./open-orders";
import { addSamplePatients } from "./sample-patients";
import { addSampleTeams } from "./sample-teams";
import { resolveSampleTime, type SampleTime } from "./sample-time";
import type { PhotoLoader } from "./seed-context";
import { submitSampleOrder } from "./submit-sample-order";

export const SAMPLE_ORDERS = [...CLOSED_ORDERS, ...OPEN_ORDERS];

const SIGN_UP_TIME: SampleTime = [19, "09:00"];

/** Fills an empty backend through its API. `clock` must be the backend's clock. */
export async function addSampleData(
  driver: BackendDriver,
  clock: AdjustableClock,
  loadPhoto: PhotoLoader,
): Promise<void> {
  const now = clock.now();
  clock.setTime(resolveSampleTime(SIGN_UP_TIME, now));
  const accounts = await addSampleTeams(driver);
  await addSamplePatients(accounts);

  for (const order of SAMPLE_ORDERS) {
    const context = {
      accounts,
      clock,
      loadPhoto,
      order,
      orderId: createUuid(),
    };
    clock.setTime(resolveSampleTime(order.submittedAt, now));
    await submitSampleOrder(context);
    for (const event of order.events) {
      clock.setTime(resolveSampleTime(event.at, now));
      await applySampleEvent(context, event);
    }
  }
}
