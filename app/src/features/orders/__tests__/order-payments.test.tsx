import { screen } from "@testing-library/react-native";
import { recordPaymentByApi } from "../../../../../e2e/orders/order-activity";
import { placeOrder } from "../../../../../e2e/support/orders";
import {
  createClinician,
  createDirectPatient,
  pressControl,
} from "../../../__tests__/support/render-app";
import { createLabMember, openOrder, recordPayment } from "./order-test-steps";

describe("recording a payment", () => {
  let clinician;

  beforeEach(async () => {
    clinician = await createClinician();
    await placeOrder(clinician);
    await openOrder(clinician);
  });

  async function recordRefusedPayment() {
    clinician.client.faults.setState({ refusesWrites: true });
    await recordPayment("120");
    await screen.findByText("Not sent. Your account isn't allowed to do that.");
    clinician.client.faults.setState({ refusesWrites: false });
  }

  it.each([
    ["1.200,50", "EUR", "1,200.50 EUR"],
    ["1200", "JPY", "1,200 JPY"],
  ])("parses %s %s as %s", async (amount, currency, expected) => {
    await recordPayment(amount, currency);

    expect(await screen.findByLabelText("Paid total")).toHaveTextContent(
      expected,
    );
  });

  it.each([
    ["1,200", "EUR", /could mean thousands or decimals/],
    ["12.5", "JPY", /This currency has no decimals/],
  ])("refuses %s %s with its cause", async (amount, currency, message) => {
    await recordPayment(amount, currency);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  it("marks the list row when the server refuses it", async () => {
    await recordRefusedPayment();

    await pressControl("Back");

    expect(await screen.findByText("Not sent")).toBeOnTheScreen();
  });

  it("sends a refused one again on Retry", async () => {
    await recordRefusedPayment();

    await pressControl("Retry");

    expect(await screen.findByText("1 payment recorded")).toBeOnTheScreen();
  });
});

describe("payments recorded by a patient and by the lab", () => {
  let patient;
  let labMember;

  beforeEach(async () => {
    patient = await createDirectPatient();
    labMember = await createLabMember(patient);
    const order = await placeOrder(patient);
    await recordPaymentByApi(patient, order, 3000);
    await recordPaymentByApi(labMember, order, 12_000);
  });

  it("tells the lab how much the patient reported", async () => {
    await openOrder(labMember);

    expect(screen.getByLabelText("Paid")).toHaveTextContent(
      /150.00 EUR30.00 EUR of this was reported by the patient/,
    );
  });

  it("lets the patient void only their own", async () => {
    await openOrder(patient);

    expect(screen.getByRole("button", { name: /^Void/ })).toHaveAccessibleName(
      "Void 30.00 EUR",
    );
  });
});
