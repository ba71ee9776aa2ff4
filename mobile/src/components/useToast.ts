import { useMemo } from 'react';
import { describeError } from '../i18n/describeError';
import { useLanguage } from '../i18n/strings';
import { useAppDispatch } from '../store/hooks';
import { toastShown } from '../store/toastSlice';

export function useToast() {
  const dispatch = useAppDispatch();
  const language = useLanguage();
  return useMemo(
    () => ({
      showSuccess(message: string) {
        dispatch(toastShown({ message, kind: 'success' }));
      },
      showInfo(message: string) {
        dispatch(toastShown({ message, kind: 'info' }));
      },
      /** Shows the server's message for a refusal, and a general one for any other failure. */
      showError(error: unknown) {
        dispatch(toastShown({ message: describeError(error, language), kind: 'error' }));
      },
    }),
    [dispatch, language],
  );
}
