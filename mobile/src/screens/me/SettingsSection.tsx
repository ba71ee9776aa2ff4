import Eraser from 'lucide-react-native/icons/eraser';
import Info from 'lucide-react-native/icons/info';
import Languages from 'lucide-react-native/icons/languages';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { useState } from 'react';
import { ListGroup, ListRow, type ListRowProps } from '../../components/ListRow';
import { MapAppRow } from '../../components/map/MapAppRow';
import type { Option } from '../../components/options';
import { OptionSheet } from '../../components/OptionSheet';
import { useConfirm } from '../../components/OverlayHost';
import { Section } from '../../components/Section';
import { useToast } from '../../components/useToast';
import { commonStrings } from '../../i18n/commonStrings';
import { meStrings } from '../../i18n/meStrings';
import { useStrings } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { clearSearchHistory } from '../../store/catalog/searchHistory';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Preferences, updatePreferences } from '../../store/preferencesSlice';

const THEMES = ['system', 'light', 'dark'] as const;

// Each language is named in itself, so that a reader can find it from the other.
const LANGUAGE_OPTIONS = [
  { value: 'zh', label: '简体中文' },
  { value: 'en', label: 'English' },
] as const;

interface PreferenceRowProps<Name extends keyof Preferences> extends ListRowProps {
  name: Name;
  options: Option<Preferences[Name]>[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  options,
  ...rowProps
}: PreferenceRowProps<Name>) {
  const dispatch = useAppDispatch();
  const value = useAppSelector(state => state.preferences[name]);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  return (
    <>
      <ListRow {...rowProps} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title={rowProps.title}
          options={options}
          value={value}
          onChange={newValue => dispatch(updatePreferences({ [name]: newValue }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function SettingsSection() {
  const t = useStrings(meStrings);
  const tCommon = useStrings(commonStrings);
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();

  async function confirmClearHistory() {
    const isConfirmed = await confirm({
      title: t('clearHistoryTitle'),
      message: t('clearHistoryMessage'),
      confirmLabel: tCommon('clear'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await dispatch(clearSearchHistory());
    toast.showSuccess(t('historyCleared'));
  }

  return (
    <Section title={t('settingsSection')}>
      <ListGroup>
        <PreferenceRow
          name="language"
          icon={Languages}
          title={t('language')}
          options={[{ value: 'system', label: t('system') }, ...LANGUAGE_OPTIONS]}
        />
        <PreferenceRow
          name="theme"
          icon={SunMoon}
          tone="purple"
          title={t('theme')}
          options={THEMES.map(value => ({ value, label: t(value) }))}
        />
        <MapAppRow />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon={Eraser}
          tone="orange"
          title={t('clearHistory')}
          onPress={() => confirmClearHistory().catch(toast.showError)}
        />
        <ListRow
          icon={ShieldCheck}
          tone="green"
          title={t('privacy')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow icon={Info} title={t('about')} onPress={() => navigation.navigate('About')} />
      </ListGroup>
    </Section>
  );
}
