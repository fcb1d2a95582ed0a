import { screen } from "@testing-library/react-native";
import { createMemoryDevice } from "../../../../../dev/memory-device";
import { signInByCode } from "../../../../../dev/test-logins";
import {
  createClinician,
  pressControl,
  renderApp,
} from "../../../__tests__/support/render-app";

async function openSettingsBeforeConsent() {
  const { api, driver } = await createClinician();
  const { id: invitationId, email } =
    await api.sendInvitation("liam@example.com");
  const device = createMemoryDevice();
  const client = driver.createClient(device);
  await signInByCode(client, driver.inbox, { email, invitationId });
  renderApp({ client, device });
  await pressControl("Settings");
  await screen.findByText("Account");
}

test("the team is not offered before consent", async () => {
  await openSettingsBeforeConsent();

  expect(screen.queryByLabelText("Loading")).toBeNull();
  expect(screen.queryByText("Team")).toBeNull();
});

test("a user can sign out without consenting", async () => {
  await openSettingsBeforeConsent();

  await pressControl("Sign out");
  await screen.findByText("Sign out?");
  await pressControl("Sign out");

  expect(await screen.findByText("Sign in or sign up")).toBeOnTheScreen();
});
