import type { Unsubscribe } from '../device/Device';
import { connectRealtime } from '../services/realtimeConnection';
import type { BackgroundService } from './backgroundServices';
import { hideCachedPost } from './circle/hideCachedPost';
import { selectIsForeground, selectIsOnline } from './environmentSlice';
import { refetchInvitations } from './nearby/invitationApi';
import type { RootState } from './rootReducer';
import { combineSubscriptions, observeStore } from './subscriptions';

/** Null while no socket should be open. Both platforms suspend a background app's sockets. */
function selectSocketToken(state: RootState): string | null {
  return selectIsOnline(state) && selectIsForeground(state) ? state.session.token : null;
}

/** Receives the server's events for a signed-in member, and keeps the inbox and feeds current. */
export const startRealtimeService: BackgroundService = (store, { device, http }) => {
  let disconnect: Unsubscribe | undefined;

  function updateConnection(token: string | null) {
    disconnect?.();
    disconnect = undefined;
    if (!token) return;
    disconnect = connectRealtime(device, token, {
      onReady: () => store.dispatch(refetchInvitations()),
      onEvent(event) {
        if (event.event.startsWith('invitation.')) store.dispatch(refetchInvitations());
        if (event.event === 'post.hidden') store.dispatch(hideCachedPost(event.data.id));
      },
      // The HTTP client ends the session when this request gets a 401.
      onTokenRefused: () => void http.get('/me').catch(() => null),
    });
  }

  updateConnection(selectSocketToken(store.getState()));
  return combineSubscriptions(observeStore(store, selectSocketToken, updateConnection), () =>
    updateConnection(null),
  );
};
