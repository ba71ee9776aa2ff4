import Bot from 'lucide-react-native/icons/bot';
import Brush from 'lucide-react-native/icons/brush';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Scale from 'lucide-react-native/icons/scale';
import { AppMark } from '../../components/AppMark';
import { Column } from '../../components/Layout';
import { ListGroup, ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useDevice } from '../../device/DeviceContext';
import { aboutStrings } from '../../i18n/aboutStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { meStrings } from '../../i18n/meStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { CREDITS } from './credits';
import { TopicRow } from './TopicRow';

const CONTENT_TOPICS = [
  { name: 'authorship', icon: Bot },
  { name: 'bank', icon: ListChecks },
  { name: 'law', icon: Scale },
  { name: 'pictures', icon: Brush },
] as const;

export default function AboutScreen() {
  const t = useStrings(aboutStrings);
  const tCommon = useStrings(commonStrings);
  const tMe = useStrings(meStrings);
  const language = useLanguage();
  const { appVersion } = useDevice();
  return (
    <Screen title={tMe('about')}>
      <ScrollContent>
        <Column align="center" gap="xs" padding="md">
          <AppMark />
          <Text variant="title">{tCommon('appName')}</Text>
          <Text variant="footnote" color="secondary" align="center">
            {t('tagline')}
          </Text>
          <Text variant="caption" color="hint">
            {t('version', { version: appVersion })}
          </Text>
        </Column>
        <Section title={t('contentSection')}>
          <ListGroup>
            {CONTENT_TOPICS.map(({ name, icon }) => (
              <TopicRow key={name} icon={icon} title={t(name)} detail={t(`${name}Detail`)} />
            ))}
          </ListGroup>
        </Section>
        <Section title={t('creditsSection')}>
          <ListGroup>
            {CREDITS.map(({ name, use, licence }) => (
              <ListRow key={name} title={name} subtitle={`${use[language]} · ${licence}`} />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
