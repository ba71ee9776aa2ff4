import { MAP_APP_NAMES, PLATFORM_MAP_APPS } from '@hoverbook/core/geo/map-links';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { mapStrings } from '../../i18n/mapStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { updatePreferences } from '../../store/preferencesSlice';
import { ListRow } from '../ListRow';
import { OptionSheet } from '../OptionSheet';
import { MAP_PLATFORM } from './useContactActions';

/** A row for a `ListGroup` that shows and changes the app that Navigate opens. */
export function MapAppRow() {
  const t = useStrings(mapStrings);
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const preferredApp = useAppSelector(state => state.preferences.mapApp);
  const [isOpen, setIsOpen] = useState(false);
  const options = [
    { value: null, label: t('automaticMapApp'), description: t('automaticMapAppDescription') },
    ...PLATFORM_MAP_APPS[MAP_PLATFORM].map(app => ({
      value: app,
      label: MAP_APP_NAMES[app][language],
    })),
  ];
  return (
    <>
      <ListRow
        icon={Route}
        tone="grey"
        title={t('mapApp')}
        value={options.find(option => option.value === preferredApp)?.label}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('mapApp')}
          options={options}
          value={preferredApp}
          onChange={mapApp => dispatch(updatePreferences({ mapApp }))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
