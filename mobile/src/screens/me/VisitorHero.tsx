import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { commonStrings } from '../../i18n/commonStrings';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';

export function VisitorHero() {
  const t = useStrings(meStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  return (
    <Hero>
      <Column gap="xs">
        <Text variant="title" color="onHero">
          {t('visitorTitle')}
        </Text>
        <Text variant="footnote" color="onHeroSecondary">
          {t('visitorMessage')}
        </Text>
      </Column>
      <Button
        label={tCommon('signIn')}
        variant="hero"
        onPress={() => navigation.navigate('SignIn')}
      />
    </Hero>
  );
}
