import { AppState } from 'react-native';
import type { Unsubscribe } from '../Device';

export function subscribeToAppState(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => {
    // iOS reports "inactive" beneath a system dialog, while the app is still visible.
    if (state !== 'inactive') listener(state === 'active');
  });
  return () => subscription.remove();
}
