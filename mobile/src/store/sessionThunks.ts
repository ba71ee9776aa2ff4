import type { LoginResponse } from '@hoverbook/core/account/sign-in';
import type { User } from '@hoverbook/core/account/user';
import { createTokenConfig } from '../services/httpClient';
import { getCacheKey, getDeviceKey } from '../services/storageKeys';
import { api } from './api';
import type { AppThunk } from './createAppStore';
import { saveValues } from './saveValues';
import { selectOwnerId, signedIn, signedOut, userUpdated } from './sessionSlice';

const USER_KEY = getDeviceKey('user');

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, storage }) => {
    const user = await storage.readValue<User>(USER_KEY);
    if (!user) {
      // The iOS keychain survives an uninstall, so a token without a stored user is left over.
      await device.tokenStore.clearToken();
      return;
    }
    const token = await device.tokenStore.readToken();
    if (token) dispatch(signedIn({ token, user }));
  };
}

export function startSession(login: LoginResponse): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.tokenStore.writeToken(login.token);
    await dispatch(saveValues({ [USER_KEY]: login.user }));
    dispatch(signedIn(login));
    dispatch(api.util.resetApiState());
  };
}

/** Ignores a profile that arrives after its member has signed out. */
export function saveUser(user: User): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectOwnerId(getState()) !== user.id) return;
    dispatch(userUpdated(user));
    await dispatch(saveValues({ [USER_KEY]: user }));
  };
}

/** Returns to visitor mode on this device. The member's own data stays for the next sign-in. */
export function clearSession({ needsSignInPrompt = false } = {}): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device, responseCache, storage }) => {
    const cachePrefix = getCacheKey(selectOwnerId(getState()), '');
    dispatch(signedOut({ needsSignInPrompt }));
    dispatch(api.util.resetApiState());
    await Promise.all([
      storage.removeKeys([USER_KEY]),
      responseCache.removeByPrefix(cachePrefix),
      device.tokenStore.clearToken(),
    ]);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return (dispatch, getState, { http }) => {
    // The client reads the token asynchronously, by which time the session has been cleared.
    const config = createTokenConfig(getState().session.token);
    // Signing out must also work offline; the only copy of the token is erased either way.
    http.post('/auth/logout', {}, config).catch(() => null);
    return dispatch(clearSession());
  };
}

/** Ignores a late 401 for a token that has since been replaced. */
export function expireSession(refusedToken: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { token, isDeletingAccount } = getState().session;
    if (token !== refusedToken) return;
    await dispatch(clearSession({ needsSignInPrompt: !isDeletingAccount }));
  };
}
