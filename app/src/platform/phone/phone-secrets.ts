import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import type { SecretStore } from "../../core/device";

export const phoneSecrets: SecretStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : null;
  },

  async setSecret(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      // A token refresh can finish just after the screen locks.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },

  async deleteSecret(key) {
    await resetGenericPassword({ service: key });
  },
};
