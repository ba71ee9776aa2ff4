import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useAppStore } from '../store/hooks';
import { selectUser } from '../store/sessionSlice';
import { useAppNavigation } from './useAppNavigation';

/**
 * Returns a function that runs a member's action, first taking a visitor through sign-in.
 * Call it in the screen's own component: signing in reloads queries, which unmounts their rows.
 */
export function useRunAsMember(): (action: () => void) => void {
  const store = useAppStore();
  const navigation = useAppNavigation();
  const pendingActionRef = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const pendingAction = pendingActionRef.current;
      pendingActionRef.current = null;
      if (selectUser(store.getState())) pendingAction?.();
    }, [store]),
  );

  return useCallback(
    action => {
      if (selectUser(store.getState())) return action();
      pendingActionRef.current = action;
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
