import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '@services/TokenStore';

const service = 'session';

export const tokenStore: TokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({service});
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    // Background fetch reads the token while the phone is locked.
    await setGenericPassword('token', token, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken() {
    await resetGenericPassword({service});
  },
};
