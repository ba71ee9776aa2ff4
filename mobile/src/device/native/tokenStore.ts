import * as Keychain from 'react-native-keychain';
import type { TokenStore } from '../Device';

const SERVICE = 'app.hoverbook.session';
const ACCOUNT = 'token';

export const tokenStore: TokenStore = {
  async readToken() {
    try {
      const credentials = await Keychain.getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    } catch {
      // Decryption fails permanently once Android loses the Keystore key. The app must still
      // start; the next sign-in replaces the entry.
      return null;
    }
  },

  async writeToken(token) {
    const result = await Keychain.setGenericPassword(ACCOUNT, token, {
      service: SERVICE,
      // Readable when iOS launches the app on a locked phone, and never restored to another phone.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) throw new Error(`setGenericPassword failed for service "${SERVICE}".`);
  },

  async clearToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
