import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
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

beforeEach(async () => {
  clinician = await createClinician();
  labMember = await createLabMember(clinician);
});

it("shows a new order in the open queue", async () => {
  renderApp(labMember);
  await screen.findByText("No open orders");

  await placeOrder(clinician);

  expect(
    await screen.findByText("ORD-000001 · Harbour Physio"),
  ).toBeOnTheScreen();
});

it("confirms each transition and offers none after delivery", async () => {
  await placeOrder(clinician);
  await openOrder(labMember);

  for (const [label, event] of [
    ["Start production", "In production by Marta Keller"],
    ["Mark as shipped", "Shipped by Marta Keller"],
    ["Mark as delivered", "Delivered by Marta Keller"],
  ]) {
    await fireEventAsync.press(
      await screen.findByRole("button", { name: label, busy: false }),
    );
    await screen.findByText(/A status can't be moved back/);
    await fireEventAsync.press(
      screen.getAllByRole("button", { name: label }).at(-1),
    );
    await screen.findByText(event);
  }

  await pressControl("More actions");
  expect(screen.queryByText(/^(Start|Mark as|Cancel order)/)).toBeNull();
});

it.each([
  ["Work ticket", "printPage", "ORD-000001-ticket.html"],
  ["Download all", "saveFile", "ORD-000001.zip"],
])(
  'hands the file of "%s" to the system',
  async (label, exporterMethod, fileName) => {
    await placeOrder(clinician);
    const { exporter, files } = await openOrder(labMember);

    await pressControl("More actions");
    await pressControl(label);

    await waitFor(() =>
      expect(exporter[exporterMethod]).toHaveBeenCalledWith(
        expect.objectContaining({ fileName }),
      ),
    );
    expect(
      await files.exists(exporter[exporterMethod].mock.lastCall[0].path),
    ).toBe(true);
  },
);
