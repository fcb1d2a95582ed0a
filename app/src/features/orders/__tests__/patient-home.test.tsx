import { screen } from "@testing-library/react-native";
import { addFollowUpByApi } from "../../../../../e2e/orders/order-activity";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createDirectPatient,
  pressControl,
  renderApp,
} from "../../../__tests__/support/render-app";
import { createLabMember, openOrder } from "./order-test-steps";

let patient;
let labMember;
let order;

beforeEach(async () => {
  patient = await createDirectPatient();
  labMember = await createLabMember(patient);
  order = await placeOrder(patient);
});

it("says that retaken photos have not been sent", async () => {
  await addFollowUpByApi(labMember, order, {
    note: "Too dark.",
    retakeSlots: ["foot_top_r"],
  });
  renderApp(patient);
  await pressControl("Too dark.");
  await pressControl("Take photo");
  await screen.findByText("Send to the lab");

  await pressControl("Back");

  expect(
    await screen.findByText("Your new photos aren't sent yet"),
  ).toBeOnTheScreen();
});

describe("a shipped order", () => {
  beforeEach(async () => {
    for (const to of ["in_production", "shipped"])
      await labMember.api.changeStatus(order.id, { to });
    await openOrder(patient);
  });

  it("offers no cancellation request", () => {
    expect(screen.queryByText("Ask the lab to cancel")).toBeNull();
  });

  it("can be ordered again", async () => {
    await pressControl("Order again");

    expect(await screen.findByLabelText("Step 7 of 7")).toBeOnTheScreen();
  });
});
