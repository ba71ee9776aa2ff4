import { RADIUS_OPTIONS_KM } from '@hoverbook/core/nearby/pilot';
import Building from 'lucide-react-native/icons/building';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { mapStrings } from '../../i18n/mapStrings';
import { nearbyStrings } from '../../i18n/nearbyStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { space } from '../../theme/tokens';
import type { NearbySearch } from './useNearbySearch';

interface SearchToolbarProps {
  search: NearbySearch;
  onChooseCity(): void;
}

export function SearchToolbar({ search, onChooseCity }: SearchToolbarProps) {
  const t = useStrings(nearbyStrings);
  const tMap = useStrings(mapStrings);
  const language = useLanguage();
  const { isLocating } = search.positionStatus;

  if (search.cell) {
    const options = RADIUS_OPTIONS_KM.map(value => ({
      value,
      label: t('distance', { distance: value }),
    }));
    return (
      <Row gap="sm" style={styles.toolbar}>
        <Column flex>
          <SegmentedControl
            options={options}
            value={search.radiusKm}
            onChange={radiusKm => search.setRadiusKm(radiusKm)}
          />
        </Column>
        <Chip label={t('byCity')} trailingIcon={ChevronDown} onPress={onChooseCity} />
      </Row>
    );
  }
  return (
    <Row gap="sm" wrap style={styles.toolbar}>
      <Chip
        label={search.city?.name[language] ?? t('byCity')}
        icon={Building}
        trailingIcon={ChevronDown}
        onPress={onChooseCity}
      />
      {(search.isCityChosen || isLocating) && (
        <Chip
          label={tMap(isLocating ? 'locating' : 'useMyPosition')}
          icon={LocateFixed}
          onPress={search.searchAroundPosition}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.lg, paddingBottom: space.sm },
});
