import Activity from 'lucide-react-native/icons/activity';
import AtSign from 'lucide-react-native/icons/at-sign';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import IdCard from 'lucide-react-native/icons/id-card';
import Images from 'lucide-react-native/icons/images';
import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ListGroup } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { meStrings } from '../../i18n/meStrings';
import { privacyStrings } from '../../i18n/privacyStrings';
import { useStrings } from '../../i18n/strings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { TopicRow } from './TopicRow';

const DATA_KINDS = [
  { name: 'location', icon: MapPin },
  { name: 'contact', icon: AtSign },
  { name: 'content', icon: Images },
  { name: 'searches', icon: Search },
  { name: 'identifiers', icon: IdCard },
  { name: 'usage', icon: ChartColumn },
  { name: 'diagnostics', icon: Activity },
] as const;

export default function PrivacyScreen() {
  const t = useStrings(privacyStrings);
  const tMe = useStrings(meStrings);
  const dispatch = useAppDispatch();
  const sendsDiagnostics = useAppSelector(state => state.preferences.sendsDiagnostics);
  return (
    <Screen title={tMe('privacy')}>
      <ScrollContent>
        <Notice tone="green" icon={ShieldCheck} message={t('summary')} />
        <ListGroup>
          <SwitchRow
            title={t('sendDiagnostics')}
            subtitle={t('sendDiagnosticsHint')}
            isOn={sendsDiagnostics}
            onChange={isOn => dispatch(updatePreferences({ sendsDiagnostics: isOn }))}
          />
        </ListGroup>
        <Section title={t('collectedSection')}>
          <ListGroup>
            {DATA_KINDS.map(({ name, icon }) => (
              <TopicRow key={name} icon={icon} title={t(name)} detail={t(`${name}Detail`)} />
            ))}
          </ListGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
