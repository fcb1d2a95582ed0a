import { act, screen, waitFor } from "@testing-library/react-native";
import { DeviceEventEmitter, Platform } from "react-native";
import { addFollowUpByApi } from "../../../../../e2e/orders/order-activity";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createClinician,
  pressControl,
} from "../../../__tests__/support/render-app";
import {
  createLabMember,
  openOrder,
  recordPayment,
  writeFollowUp,
} from "./order-test-steps";

let clinician;
let order;

beforeEach(async () => {
  clinician = await createClinician();
  order = await placeOrder(clinician, {
    files: { pressure_scan: Buffer.from("%PDF-1.4\n%%EOF\n") },
  });
});

async function requestRetake(retakeSlots) {
  const labMember = await createLabMember(clinician);
  await addFollowUpByApi(labMember, order, { note: "Too dark.", retakeSlots });
}

const closeCamera = Platform.select({
  android: () => act(() => DeviceEventEmitter.emit("hardwareBackPress")),
  ios: () => pressControl("Close camera"),
});

it("opens a PDF scan in the system's viewer", async () => {
  const { exporter } = await openOrder(clinician);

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
  await openOrder(clinician);

  await recordPayment("120,50");

  expect(await screen.findByLabelText("Paid total")).toHaveTextContent(
    "120.50 EUR",
  );
});

it("sends a follow-up", async () => {
  await openOrder(clinician);

  await writeFollowUp("Black top cover");

  await screen.findByRole("button", { name: "Delete follow-up" });
  expect((await clinician.api.getOrder(order.id)).followUps).toMatchObject([
    { note: "Black top cover" },
  ]);
});

it("keeps a follow-up's sheet open when the disk is full", async () => {
  const { files } = await openOrder(clinician);
  jest.spyOn(console, "warn").mockImplementation(() => {});
  jest.spyOn(files, "writeText").mockRejectedValue(new Error("ENOSPC"));

  await writeFollowUp("Black top cover");

  expect(await screen.findByText(/on this device/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Black top cover");
});

it("answers a retake request through the guided camera", async () => {
  await requestRetake(["foot_top_r"]);
  await openOrder(clinician);

  await pressControl("Retake 1 photo");
  await pressControl("Take photo");
  await pressControl("Send to the lab");

  await screen.findByRole("button", { name: "Right, top (retake)" });
  expect(screen.getByLabelText("Follow-ups")).toHaveTextContent(
    /RetakenRight, top/,
  );
  expect((await clinician.api.getOrder(order.id)).retakeSlots).toEqual([]);
});

it("returns from the retake camera to the unsent photos", async () => {
  await requestRetake(["foot_top_r"]);
  await openOrder(clinician);
  await pressControl("Retake 1 photo");
  await pressControl("Take photo");
  await pressControl("Take again: Right, top");

  await closeCamera();

  expect(await screen.findByText("Send to the lab")).toBeOnTheScreen();
});
