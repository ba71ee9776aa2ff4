import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Button } from '../../components/Button';
import { Hero } from '../../components/Hero';
import { Column } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Text } from '../../components/Text';
import { commonStrings } from '../../i18n/commonStrings';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { RadarPicture } from './RadarPicture';

/** What a visitor sees on the Nearby tab. */
export function NearbyIntroduction() {
  const t = useStrings(nearbyStrings);
  const tCommon = useStrings(commonStrings);
  const navigation = useAppNavigation();
  return (
    <Screen title={tCommon('tabNearby')} isTab>
      <ScrollContent>
        <Hero>
          <RadarPicture />
          <Column gap="xs">
            <Text variant="title" color="onHero">
              {t('introTitle')}
            </Text>
            <Text color="onHeroSecondary">{t('introMessage')}</Text>
          </Column>
          <Button
            label={tCommon('signIn')}
            variant="hero"
            onPress={() => navigation.navigate('SignIn')}
          />
        </Hero>
        <ListGroup>
          <ListRow
            icon={LocateFixed}
            title={t('privacyAreaTitle')}
            subtitle={t('privacyAreaMessage')}
          />
          <ListRow
            icon={EyeOff}
            tone="teal"
            title={t('privacyChoiceTitle')}
            subtitle={t('privacyChoiceMessage')}
          />
          <ListRow
            icon={ShieldCheck}
            tone="purple"
            title={t('privacyPinTitle')}
            subtitle={t('privacyPinMessage')}
          />
        </ListGroup>
      </ScrollContent>
    </Screen>
  );
}
