import { useEffect } from 'react';
import { useConfirm } from '../components/OverlayHost';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { signInPromptShown } from '../store/sessionSlice';
import { useAppNavigation } from './useAppNavigation';

/** Offers to sign in again after the server has refused the token. */
export function SignInPrompt() {
  const t = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const needsPrompt = useAppSelector(state => state.session.needsSignInPrompt);

  useEffect(() => {
    if (!needsPrompt) return;
    dispatch(signInPromptShown());
    void confirm({
      title: t('sessionExpiredTitle'),
      message: t('sessionExpiredMessage'),
      confirmLabel: t('signIn'),
      cancelLabel: t('later'),
    }).then(isConfirmed => {
      if (isConfirmed) navigation.navigate('SignIn');
    });
  }, [needsPrompt, confirm, dispatch, navigation, t]);

  return null;
}
