import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import type { TabScreenProps } from '../../navigation/routes';
import { useUser } from '../../store/hooks';

export default function MeScreen({ navigation }: TabScreenProps<'Me'>) {
  const t = useStrings(commonStrings);
  const user = useUser();
  return (
    <Screen title={t('tabMe')} isTab>
      <ScrollContent>
        <Hero>
          {user ? (
            <Text variant="title" color="onHero">
              {user.nickname}
            </Text>
          ) : (
            <Button
              label={t('signIn')}
              variant="hero"
              onPress={() => navigation.navigate('SignIn')}
            />
          )}
        </Hero>
      </ScrollContent>
    </Screen>
  );
}
