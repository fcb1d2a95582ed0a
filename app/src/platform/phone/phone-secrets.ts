import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import type { SecretStore } from "../../core/device";
import { phoneFileStore } from "./phone-file-store";

/** An uninstall deletes this file but not the iOS keychain, so a secret without it is a previous install's. */
function getMarkerPath(key: string): string {
  return `secret-markers/${key}`;
}

async function deleteSecret(key: string): Promise<void> {
  await resetGenericPassword({ service: key });
}

export const phoneSecrets: SecretStore = {
  async getSecret(key) {
    if (!(await phoneFileStore.exists(getMarkerPath(key)))) {
      await deleteSecret(key);
      return null;
    }
    try {
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch (error) {
      // Android can lose a Keystore key for good. A new sign-in must stay possible, to reach unsent work.
      console.warn(`Could not read secret "${key}"`, error);
      return null;
    }
  },

  async setSecret(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      // A token refresh can finish just after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!(await phoneFileStore.exists(getMarkerPath(key))))
      await phoneFileStore.writeText(getMarkerPath(key), key);
  },

  deleteSecret,
};
