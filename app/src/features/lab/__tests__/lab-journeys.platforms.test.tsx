import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { signUpLabMember } from "../../../../../dev/backends/accounts";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createClinician,
  pressControl,
  renderApp,
} from "../../../__tests__/support/render-app";

let clinician;
let labMember;

beforeEach(async () => {
  clinician = await createClinician();
  labMember = await signUpLabMember(clinician.driver, {
    email: "marta@example.com",
    displayName: "Marta Keller",
  });
});

async function openOrder() {
  await placeOrder(clinician);
  const device = renderApp(labMember);
  await pressControl(/Maya Okafor/);
  return device;
}

it("shows a new order in the open queue", async () => {
  renderApp(labMember);
  await screen.findByText("No open orders");

  await placeOrder(clinician);

  expect(
    await screen.findByText("ORD-000001 · Harbour Physio"),
  ).toBeOnTheScreen();
});

it("starts production after a confirmation", async () => {
  await openOrder();

  await pressControl("Start production");
  await screen.findByText("Start production?");
  const confirmButton = screen
    .getAllByRole("button", { name: "Start production" })
    .at(-1);
  await fireEventAsync.press(confirmButton);

  expect(
    await screen.findByText("In production by Marta Keller"),
  ).toBeOnTheScreen();
});

it.each([
  ["Work ticket", "printPage", "ORD-000001-ticket.html"],
  ["Download all", "saveFile", "ORD-000001.zip"],
])(
  'hands the file of "%s" to the system',
  async (label, exporterMethod, fileName) => {
    const { exporter, files } = await openOrder();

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
