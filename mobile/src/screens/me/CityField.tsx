import { findCityByName } from '@hoverbook/core/geo/regions';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { PickerField } from '../../components/form/PickerField';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { CityPicker } from '../../components/map/CityPicker';
import { formatCity } from '../../i18n/formatCity';
import { meStrings } from '../../i18n/meStrings';
import { useLanguage, useStrings } from '../../i18n/strings';

interface CityFieldProps {
  cityName: string | null;
  onChange(cityName: string | null): void;
}

export function CityField({ cityName, onChange }: CityFieldProps) {
  const t = useStrings(meStrings);
  const language = useLanguage();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Row align="flex-end">
      <Column flex>
        <PickerField
          label={t('city')}
          valueText={cityName ? formatCity(cityName, language) : undefined}
          onPress={() => setIsPickerOpen(true)}
        />
      </Column>
      {cityName !== null && (
        <IconButton icon={X} color="hint" label={t('clearCity')} onPress={() => onChange(null)} />
      )}
      {isPickerOpen && (
        <CityPicker
          selectedCode={cityName ? findCityByName(cityName)?.code : undefined}
          onSelectCity={city => onChange(city.officialName)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
}
