import { screen, waitFor } from "@testing-library/react-native";
import { addFollowUpByApi } from "../../../../../e2e/orders/order-activity";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createClinician,
  pressControl,
  renderApp,
  typeText,
} from "../../../__tests__/support/render-app";
import {
  createLabMember,
  disconnectNetwork,
  openOrder,
  reconnectNetwork,
  recordPayment,
} from "./order-test-steps";

let clinician;
let order;

beforeEach(async () => {
  clinician = await createClinician();
  order = await placeOrder(clinician);
});

describe("an order that is first opened offline", () => {
  beforeEach(async () => {
    const labMember = await createLabMember(clinician);
    await addFollowUpByApi(labMember, order, {
      note: "Too dark.",
      retakeSlots: ["foot_top_r"],
    });
    renderApp(clinician);
    await screen.findByText("Maya Okafor");
    await disconnectNetwork(clinician);
    await pressControl(/Maya Okafor/);
  });

  it("shows its fields and says what has not loaded", async () => {
    expect(await screen.findByText(order.prescription)).toBeOnTheScreen();
    expect(screen.getByText(/^Photos and history load/)).toBeOnTheScreen();
    for (const label of ["Paid", "Follow-ups"])
      expect(screen.getByLabelText(label)).toHaveTextContent(/Not loaded yet/);
  });

  it("says that a payment is waiting", async () => {
    await recordPayment("120");

    expect(
      await screen.findByText("A payment is waiting to send"),
    ).toBeOnTheScreen();
  });

  it("does not state how many files are left", async () => {
    await pressControl("Add follow-up");

    await screen.findByLabelText("Note");
    expect(screen.queryByText(/has room for/)).toBeNull();
  });

  it("keeps a typed note when its detail loads", async () => {
    await pressControl("Add follow-up");
    await typeText("Note", "Black top cover");

    reconnectNetwork(clinician);

    await screen.findByText("This order has room for 24 more files.");
    expect(screen.getByLabelText("Note")).toHaveDisplayValue("Black top cover");
  });

  it("queues a retake and does not ask for it again", async () => {
    await pressControl("Retake 1 photo");
    await pressControl("Take photo");
    await pressControl("Send to the lab");

    await screen.findByText("A follow-up is waiting to send");
    expect(screen.queryByText("Retake 1 photo")).toBeNull();
  });
});

it("shows the list's newer status on an order that was opened earlier", async () => {
  const labMember = await createLabMember(clinician);
  await openOrder(clinician);
  await pressControl("Back");
  await labMember.api.changeStatus(order.id, {
    to: "cancelled",
    reason: "Ordered twice",
  });
  await screen.findByRole("button", { name: "Cancelled" });
  await disconnectNetwork(clinician);

  await pressControl(/Maya Okafor/);

  expect(await screen.findByText("Ordered twice")).toBeOnTheScreen();
});

it("offers Retry beside the listed fields when the detail request fails", async () => {
  renderApp(clinician);
  await screen.findByText("Maya Okafor");
  jest.spyOn(console, "warn").mockImplementation(() => {});
  clinician.client.faults.setState({ failure: "unavailable" });

  await pressControl(/Maya Okafor/);

  await screen.findByRole("button", { name: "Retry" });
  expect(screen.getByText(order.prescription)).toBeOnTheScreen();
});

it("searches the last known orders", async () => {
  await placeOrder(clinician, { patientName: "Priya Raman" });
  renderApp(clinician);
  await screen.findByText("Maya Okafor");
  await disconnectNetwork(clinician);

  await typeText("Patient or order number", "priya");

  await waitFor(() =>
    expect(screen.queryAllByText("Maya Okafor").length).toBe(0),
  );
  expect(screen.getByText("Priya Raman")).toBeOnTheScreen();
});

it("says that cancelling needs a connection", async () => {
  await openOrder(clinician);
  await disconnectNetwork(clinician);

  await pressControl("More actions");
  await pressControl("Cancel order");

  await screen.findByText(/needs a connection/);
  expect(screen.getByRole("button", { name: "Cancel order" })).toBeDisabled();
});
