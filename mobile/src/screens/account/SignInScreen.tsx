import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppMark } from '../../components/AppMark';
import { Column } from '../../components/Layout';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { accountStrings } from '../../i18n/accountStrings';
import { useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useUser } from '../../store/hooks';
import { CodeForm } from './CodeForm';
import { NicknameForm } from './NicknameForm';

export default function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const t = useStrings(accountStrings);
  const user = useUser();
  const needsNickname = user?.needsNickname === true;
  const isComplete = user !== null && !needsNickname;

  // Waits for focus, because `goBack` would otherwise close the privacy page above this screen.
  useFocusEffect(
    useCallback(() => {
      if (isComplete) navigation.goBack();
    }, [isComplete, navigation]),
  );

  return (
    <Screen title={null}>
      <ScrollContent>
        <Column gap="md" padding="lg" align="center">
          <AppMark />
          <Text variant="title" role="heading" align="center">
            {t(needsNickname ? 'nicknameTitle' : 'welcome')}
          </Text>
          <Text variant="footnote" color="secondary" align="center">
            {t(needsNickname ? 'nicknameMessage' : 'benefits')}
          </Text>
        </Column>
        {needsNickname ? <NicknameForm generatedNickname={user.nickname} /> : <CodeForm />}
      </ScrollContent>
    </Screen>
  );
}
