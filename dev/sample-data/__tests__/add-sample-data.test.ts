import { PLACED_STATUSES, ROLES } from "@solewright/domain";
import { signUpUser } from "../../backends/accounts";
import {
  describeEachBackend,
  JPEG,
} from "../../memory-api/__tests__/contract/contract-support";
import { TEST_LOGINS } from "../../test-logins";
import { addSampleData } from "../add-sample-data";

const SUNDAY_AFTER_MIDNIGHT = new Date(2025, 5, 1, 0, 30);

describeEachBackend("sample data", (context) => {
  let orders;

  beforeAll(async () => {
    const { driver, clock } = context;
    clock.setTime(SUNDAY_AFTER_MIDNIGHT);
    await addSampleData(driver, clock, async () => JPEG);
    const { api } = await signUpUser(driver, TEST_LOGINS.manufacturer);
    const { items } = await api.listOrders({});
    orders = await Promise.all(items.map(({ id }) => api.getOrder(id)));
  });

  test.each(ROLES)("the %s test login has orders", async (role) => {
    const { api, user } = await signUpUser(context.driver, TEST_LOGINS[role]);
    expect(user.role).toBe(role);
    expect((await api.listOrders({})).items).not.toEqual([]);
  });

  test("every placed status occurs", () => {
    expect(new Set(orders.map(({ status }) => status))).toEqual(
      new Set(PLACED_STATUSES),
    );
  });

  test("one retake request is answered and one is open", () => {
    const ordersWithRequest = orders.filter(({ followUps }) =>
      followUps.some(({ retakeSlots }) => retakeSlots.length > 0),
    );
    expect(ordersWithRequest.map(({ retakeSlots }) => retakeSlots)).toEqual([
      [],
      ["foot_posterior_l"],
    ]);
  });

  test("order numbers follow the submit times", () => {
    const submitTimes = orders.map(({ submittedAt }) => submittedAt);
    expect(submitTimes).toEqual(submitTimes.toSorted());
  });

  test("no order is dated in the future", () => {
    expect(Date.parse(orders.at(-1).submittedAt)).toBeLessThan(
      SUNDAY_AFTER_MIDNIGHT.getTime(),
    );
  });
});
