import { screen } from "@testing-library/react-native";
import { addFollowUpByApi } from "../../../../../e2e/orders/order-activity";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createClinician,
  pressControl,
  renderApp,
} from "../../../__tests__/support/render-app";
import {
  createLabMember,
  openOrder,
} from "../../orders/__tests__/order-test-steps";

let clinician;
let labMember;
let order;

beforeEach(async () => {
  clinician = await createClinician();
  labMember = await createLabMember(clinician);
  order = await placeOrder(clinician);
});

it("lists only the orders of the chosen status", async () => {
  await placeOrder(clinician, { patientName: "Priya Raman" });
  await labMember.api.changeStatus(order.id, { to: "cancelled" });
  renderApp(labMember);
  await screen.findByText("Priya Raman");

  await pressControl("Cancelled", "radio");

  await screen.findByText("Maya Okafor");
  expect(screen.queryByText("Priya Raman")).toBeNull();
});

it('offers "Cancel order" until the order has shipped', async () => {
  await labMember.api.changeStatus(order.id, { to: "in_production" });
  await openOrder(labMember);
  await pressControl("More actions");
  await screen.findByText("Cancel order");

  await labMember.api.changeStatus(order.id, { to: "shipped" });

  await screen.findByText("Shipped by Marta Keller");
  expect(screen.queryByText("Cancel order")).toBeNull();
});

it("refuses a retake request without a slot and a reason", async () => {
  await openOrder(labMember);
  await pressControl("More actions");
  await pressControl("Ask for a retake");

  await pressControl("Send request");

  expect(
    await screen.findByText("Choose the photos to retake."),
  ).toBeOnTheScreen();
  expect(screen.getByText("Give a reason.")).toBeOnTheScreen();
});

it("limits a retake request to the files that the order can still take", async () => {
  for (const photoCount of [6, 6, 6, 5])
    await addFollowUpByApi(clinician, order, { photoCount });
  await openOrder(labMember);
  await pressControl("More actions");
  await pressControl("Ask for a retake");

  await pressControl("Left, top", "checkbox");

  expect(screen.getByRole("checkbox", { name: "Right, top" })).toBeDisabled();
});
