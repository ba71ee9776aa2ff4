import type { Province } from '@hoverbook/core/geo/regions';
import { PLACE_KINDS } from '@hoverbook/core/places/place';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { Column } from '../../components/Layout';
import { OptionChip } from '../../components/OptionChip';
import { createCategoryOptions, type Option } from '../../components/options';
import { SegmentedControl } from '../../components/SegmentedControl';
import { mapStrings } from '../../i18n/mapStrings';
import { placeStrings } from '../../i18n/placeStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import type { PositionStatus } from '../../store/places/usePosition';
import { space } from '../../theme/tokens';
import type { PlacesParamList } from './routes';

interface PlaceFilterBarProps {
  params: PlacesParamList['Places'];
  region: Province | undefined;
  positionStatus: PositionStatus;
  brandOptions: Option<string>[];
  onChangeParams(changes: Partial<PlacesParamList['Places']>): void;
  onShowNearest(): void;
  onChooseCity(): void;
}

export function PlaceFilterBar(props: PlaceFilterBarProps) {
  const { params, region, positionStatus, onChangeParams } = props;
  const { position, isLocating } = positionStatus;
  const t = useStrings(placeStrings);
  const tMap = useStrings(mapStrings);
  const language = useLanguage();
  return (
    <Column gap="xs" style={styles.bar}>
      <SegmentedControl
        options={PLACE_KINDS.map(kind => ({ value: kind, label: t(`${kind}Tab`) }))}
        value={params.kind}
        onChange={kind => onChangeParams({ kind })}
      />
      <HorizontalScroller>
        <Chip
          icon={LocateFixed}
          label={isLocating && !position ? tMap('locating') : t('nearest')}
          highlighted={position !== undefined && !region}
          onPress={props.onShowNearest}
        />
        <Chip
          label={region?.name[language] ?? t('city')}
          highlighted={region !== undefined}
          trailingIcon={ChevronDown}
          onPress={props.onChooseCity}
        />
        {params.kind === 'school' ? (
          <OptionChip
            title={t('licence')}
            options={createCategoryOptions(language)}
            value={params.licenceCategory}
            onChange={licenceCategory => onChangeParams({ licenceCategory })}
          />
        ) : (
          <OptionChip
            title={t('brand')}
            options={props.brandOptions}
            value={params.brandId}
            onChange={brandId => onChangeParams({ brandId })}
          />
        )}
      </HorizontalScroller>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.lg, paddingVertical: space.xs },
});
