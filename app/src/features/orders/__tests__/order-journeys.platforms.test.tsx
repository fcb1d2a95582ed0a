import { screen, waitFor } from "@testing-library/react-native";
import { v4 as createUuid } from "uuid";
import { signUpLabMember } from "../../../../../dev/backends/accounts";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createClinician,
  pressControl,
  renderApp,
  typeText,
} from "../../../__tests__/support/render-app";

let clinician;
let order;

beforeEach(async () => {
  clinician = await createClinician();
  order = await placeOrder(clinician, {
    files: { pressure_scan: Buffer.from("%PDF-1.4\n%%EOF\n") },
  });
});

async function openOrder() {
  const device = renderApp(clinician);
  await pressControl(/Maya Okafor/);
  await screen.findByText(order.prescription);
  return device;
}

async function writeFollowUp(note) {
  await pressControl("Add follow-up");
  await typeText("Note", note);
  await pressControl("Send follow-up");
}

it("opens a PDF scan in the system's viewer", async () => {
  const { exporter } = await openOrder();

  await pressControl(/^PDF/);

  await waitFor(() =>
    expect(exporter.openFile).toHaveBeenCalledWith(
      expect.objectContaining({
        fileName: "ORD-000001-pressure-scan.pdf",
        mime: "application/pdf",
      }),
    ),
  );
});

it("records a payment and shows the total", async () => {
  await openOrder();

  await pressControl("Record payment");
  await typeText("Amount", "120,50");
  await pressControl("Currency: Choose");
  await pressControl("EUR · Euro");
  await pressControl("Cash", "radio");
  await pressControl("Save payment");

  expect(await screen.findByLabelText("Paid total")).toHaveTextContent(
    "120.50 EUR",
  );
});

it("sends a follow-up", async () => {
  await openOrder();

  await writeFollowUp("Black top cover");

  await screen.findByRole("button", { name: "Delete follow-up" });
  expect((await clinician.api.getOrder(order.id)).followUps).toMatchObject([
    { note: "Black top cover" },
  ]);
});

it("keeps a follow-up's sheet open when the disk is full", async () => {
  const { files } = await openOrder();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(files, "writeText").mockRejectedValue(new Error("ENOSPC"));

  await writeFollowUp("Black top cover");

  expect(await screen.findByText(/on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Black top cover");
});

it("answers a retake request through the guided camera", async () => {
  const labMember = await signUpLabMember(clinician.driver, {
    email: "marta@example.com",
    displayName: "Marta Keller",
  });
  await labMember.api.addFollowUp(order.id, {
    id: createUuid(),
    note: "Too dark.",
    retakeSlots: ["foot_top_r"],
  });
  await openOrder();

  await pressControl("Retake 1 photo");
  await pressControl("Take photo");
  await pressControl("Send to the lab");

  await screen.findByRole("button", { name: "Right, top (retake)" });
  expect((await labMember.api.getOrder(order.id)).retakeSlots).toEqual([]);
});
