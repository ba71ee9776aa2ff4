import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirmDiscard } from '../components/form/useConfirmDiscard';
import { useAppNavigation } from './useAppNavigation';

/** Asks before the screen closes with unsaved changes. Call `leaveScreen` after a save. */
export function useDiscardGuard(hasUnsavedChanges: boolean) {
  const navigation = useAppNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowedRef.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    /** Navigates without asking. Does nothing if the user left the screen during the save. */
    leaveScreen(navigateAway: () => void = navigation.goBack) {
      isLeavingAllowedRef.current = true;
      if (navigation.isFocused()) navigateAway();
    },
  };
}
