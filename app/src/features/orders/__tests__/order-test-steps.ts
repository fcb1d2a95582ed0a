import { screen } from "@testing-library/react-native";
import { signUpLabMember } from "../../../../../dev/backends/accounts";
import {
  pressControl,
  renderApp,
  typeText,
} from "../../../__tests__/support/render-app";

export function createLabMember({ driver }) {
  return signUpLabMember(driver, {
    email: "marta@example.com",
    displayName: "Marta Keller",
  });
}

/** Opens the only order on the home screen of `account`, waits for its detail and returns the device. */
export async function openOrder(account) {
  const device = renderApp(account);
  await pressControl(/Maya Okafor|ORD-000001/);
  await screen.findByText(/^Submitted by/);
  return device;
}

export async function disconnectNetwork({ client, device }) {
  client.faults.setState({ failure: "unreachable" });
  device.setConnected(false);
  await screen.findByText(/^You're offline/);
}

export function reconnectNetwork({ client, device }) {
  client.faults.setState({ failure: null });
  device.setConnected(true);
}

export async function recordPayment(amount, currency = "EUR") {
  await pressControl("Record payment");
  await typeText("Amount", amount);
  await pressControl("Currency: Choose");
  await typeText("Search", currency);
  await pressControl(new RegExp(`^${currency} · `));
  await pressControl("Cash", "radio");
  await pressControl("Save payment");
}

export async function writeFollowUp(note) {
  await pressControl("Add follow-up");
  await typeText("Note", note);
  await pressControl("Send follow-up");
}
