import type { User } from '@hoverbook/core/account/user';
import type { BackgroundService } from './backgroundServices';
import { selectIsForeground } from './environmentSlice';
import { saveUser } from './sessionThunks';
import { observeStore } from './subscriptions';

/** Refetches the profile at start and on foreground, to learn of a new role or a revoked token. */
export const startProfileService: BackgroundService = (store, { http }) => {
  async function refreshProfile() {
    const state = store.getState();
    if (!state.session.token || !selectIsForeground(state)) return;
    // Offline, the stored profile stays in use.
    const response = await http.get<User>('/me').catch(() => null);
    if (response) await store.dispatch(saveUser(response.data));
  }

  void refreshProfile();
  return observeStore(store, selectIsForeground, refreshProfile);
};
