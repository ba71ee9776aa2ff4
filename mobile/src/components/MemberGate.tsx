import type { User } from '@hoverbook/core/account/user';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { accountStrings } from '../i18n/accountStrings';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useUser } from '../store/hooks';
import { EmptyState } from './EmptyState';
import { Screen, ScrollContent } from './Screen';

interface MemberGateProps {
  title: string;
  children(user: User): ReactNode;
}

/** Renders a member's screen, or asks for sign-in after a link or an expired session. */
export function MemberGate({ title, children: renderScreen }: MemberGateProps) {
  const t = useStrings(accountStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  const user = useUser();
  if (user) return renderScreen(user);
  return (
    <Screen title={title}>
      <ScrollContent>
        <EmptyState
          icon={LogIn}
          title={t('membersOnlyTitle')}
          message={t('membersOnlyMessage')}
          action={{ label: tCommon('signIn'), onPress: () => navigation.navigate('SignIn') }}
        />
      </ScrollContent>
    </Screen>
  );
}
