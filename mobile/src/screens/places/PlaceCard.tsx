import { localizeResource } from '@hoverbook/core/common/language';
import { AIRCRAFT_NAMES, splitCategory } from '@hoverbook/core/exam/categories';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import { getDistanceKm } from '@hoverbook/core/geo/distance';
import type { Place } from '@hoverbook/core/places/place';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { listBrandNames } from '../../components/catalog/useBrandOptions';
import { TintedIcon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import type { Option } from '../../components/options';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDistance } from '../../i18n/formatDistance';
import { useLanguage } from '../../i18n/strings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { space } from '../../theme/tokens';
import { PlaceActions } from './PlaceActions';
import { getCityName, PLACE_SYMBOLS } from './placeDisplay';

interface PlaceCardProps {
  place: Place;
  position: Coordinate | undefined;
  brandOptions: Option<string>[];
}

export function PlaceCard({ place, position, brandOptions }: PlaceCardProps) {
  const language = useLanguage();
  const navigation = useAppNavigation();
  const { name, address } = localizeResource(place, language);
  const aircraftNames = place.licenceCategories.map(
    category => AIRCRAFT_NAMES[splitCategory(category).aircraft][language],
  );
  const tags = [...new Set(aircraftNames), ...listBrandNames(brandOptions, place.brandIds)];
  return (
    <Card flush testID="place-card">
      <Touchable onPress={() => navigation.navigate('Place', { id: place.id })}>
        <Row gap="md" padding="md" align="flex-start">
          <TintedIcon {...PLACE_SYMBOLS[place.kind]} />
          <Column gap="xxs" flex>
            <Text variant="subheading">{name}</Text>
            <Text variant="footnote" color="secondary" numberOfLines={2}>
              {getCityName(place, language)} · {address}
            </Text>
            <Row gap="sm">
              <Text variant="caption" color="hint" numberOfLines={1} flex>
                {tags.join(' / ')}
              </Text>
              {position && (
                <Text variant="footnote" color="accent" bold>
                  {formatDistance(getDistanceKm(position, place), language)}
                </Text>
              )}
            </Row>
          </Column>
        </Row>
      </Touchable>
      <Row gap="sm" style={styles.actions}>
        <PlaceActions place={place} compact />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ actions: { padding: space.md, paddingTop: 0 } });
