import { NativeModules } from "react-native";
import { resetNativeFs } from "../../../../../dev/phone/fake-native-fs";

jest.mock("@dr.pogodin/react-native-fs", () =>
  jest.requireActual("../../../../../dev/phone/fake-native-fs"),
);

const items = new Map();

NativeModules.RNKeychainManager = {
  async setGenericPasswordForOptions(options, username, password) {
    items.set(options.service, { options, username, password });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) =>
    items.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => items.delete(service),
};

// The library reads its native module at import.
const { phoneSecrets: secrets } = jest.requireActual("../phone-secrets");

describe("phoneSecrets", () => {
  beforeEach(() => {
    items.clear();
    resetNativeFs("ios");
  });
  afterEach(() => jest.restoreAllMocks());

  it("keeps one value per key", async () => {
    await secrets.setSecret("first", "1");
    await secrets.setSecret("second", "2");

    expect(await secrets.getSecret("first")).toBe("1");
  });

  it("returns null for a deleted key", async () => {
    await secrets.setSecret("tokens", "1");
    await secrets.deleteSecret("tokens");

    expect(await secrets.getSecret("tokens")).toBeNull();
  });

  it("discards the secret of a previous install", async () => {
    await secrets.setSecret("tokens", "1");

    resetNativeFs("ios");

    expect(await secrets.getSecret("tokens")).toBeNull();
    expect(items.size).toBe(0);
  });

  it("returns null for a secret that can no longer be decrypted", async () => {
    await secrets.setSecret("tokens", "1");
    jest.spyOn(console, "warn").mockReturnValue();
    jest
      .spyOn(NativeModules.RNKeychainManager, "getGenericPasswordForOptions")
      .mockRejectedValue(new Error("Decryption failed"));

    expect(await secrets.getSecret("tokens")).toBeNull();
  });

  it("binds a value to this device, with no biometric prompt", async () => {
    await secrets.setSecret("tokens", "1");

    expect(items.get("tokens").options).toMatchObject({
      accessible: "AccessibleAfterFirstUnlockThisDeviceOnly",
      storage: "KeystoreAESGCM_NoAuth",
    });
  });
});
