import { jest } from "@jest/globals";
import { signUpUser } from "../../backends/accounts";
import { createMemoryDriver } from "../../backends/memory-driver";
import { TEST_LOGINS } from "../../test-logins";
import { createMemoryBackend } from "../memory-backend";

let api, client, user;

beforeEach(async () => {
  const driver = createMemoryDriver(createMemoryBackend());
  ({ api, client, user } = await signUpUser(driver, {
    ...TEST_LOGINS.patient,
    role: "patient",
  }));
});
afterEach(() => jest.useRealTimers());

test("delayMs postpones the reply", async () => {
  jest.useFakeTimers();
  const onReply = jest.fn();
  client.faults.setState({ delayMs: 2000 });
  api.getCurrentUser().then(onReply);

  await jest.advanceTimersByTimeAsync(1999);
  expect(onReply).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onReply).toHaveBeenCalledWith(user);
});

test("an unavailable backend answers 503", async () => {
  client.faults.setState({ failure: "unavailable" });
  await expect(api.getCurrentUser()).rejects.toMatchObject({ status: 503 });
});

test("an unreachable backend notifies onUnreachable", async () => {
  const onUnreachable = jest.fn();
  client.onUnreachable(onUnreachable);
  client.faults.setState({ failure: "unreachable" });
  await expect(api.getCurrentUser()).rejects.toMatchObject({
    code: "unreachable",
  });
  expect(onUnreachable).toHaveBeenCalledTimes(1);
});

test("a failure drops an open socket", async () => {
  const onClose = jest.fn();
  await new Promise((onReady) => api.openLiveSocket({ onReady, onClose }));
  client.faults.setState({ failure: "unreachable" });
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("refusesWrites answers 403 and leaves the record unchanged", async () => {
  client.faults.setState({ refusesWrites: true });
  await expect(
    api.updateProfile({ displayName: "Changed" }),
  ).rejects.toMatchObject({ status: 403 });
  expect(await api.getCurrentUser()).toEqual(user);
});
