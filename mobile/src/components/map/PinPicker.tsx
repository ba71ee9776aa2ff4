import type { MapArea } from '@hoverbook/core/geo/camera';
import {
  CHINA_BOUNDS,
  type Coordinate,
  formatCoordinate,
  isInsideBox,
  roundCoordinate,
} from '@hoverbook/core/geo/coordinate';
import Building from 'lucide-react-native/icons/building';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { mapStrings } from '../../i18n/mapStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { usePosition } from '../../store/places/usePosition';
import { space } from '../../theme/tokens';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Column, Row } from '../Layout';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { useToast } from '../useToast';
import { CityPicker } from './CityPicker';
import { PIN_MARKER_SIZE } from './createMarkers';
import { PinSymbol } from './MapSymbols';
import { MapView } from './MapView';
import { describeCoordinate } from './placeLabels';
import { PositionNotice } from './PositionNotice';

const CITY_RADIUS_KM = 15;
const POSITION_RADIUS_KM = 4;

interface PinPickerProps {
  title: string;
  initialCoordinate: Coordinate;
  onConfirm(coordinate: Coordinate): void;
  onClose(): void;
}

/** A sheet in which the user moves the map under a fixed pin. Confirming also closes it. */
export function PinPicker({ title, initialCoordinate, onConfirm, onClose }: PinPickerProps) {
  const t = useStrings(mapStrings);
  const language = useLanguage();
  const toast = useToast();
  const positionStatus = usePosition();
  const [area, setArea] = useState({ center: initialCoordinate, radiusKm: CITY_RADIUS_KM });
  const [coordinate, setCoordinate] = useState(initialCoordinate);
  // Remounts the map, so that it also returns to an area that it has been dragged away from.
  const [mapKey, setMapKey] = useState(0);
  const [isChoosingCity, setIsChoosingCity] = useState(false);
  const [isPositionRequested, setIsPositionRequested] = useState(false);

  function showArea(nextArea: MapArea) {
    setArea(nextArea);
    setCoordinate(nextArea.center);
    setMapKey(key => key + 1);
    setIsPositionRequested(false);
  }

  async function showPosition() {
    setIsPositionRequested(true);
    const result = await positionStatus.requestPosition();
    if (result.status !== 'found') return;
    if (isInsideBox(result.coordinate, CHINA_BOUNDS)) {
      showArea({ center: result.coordinate, radiusKm: POSITION_RADIUS_KM });
    } else {
      toast.showInfo(t('outsideMap'));
    }
  }

  function confirmPin() {
    onClose();
    onConfirm(roundCoordinate(coordinate));
  }

  const footer = (
    <>
      <Column flex>
        <Text bold>{describeCoordinate(coordinate, language)}</Text>
        <Text variant="caption" color="hint">
          {formatCoordinate(coordinate)}
        </Text>
      </Column>
      <Button label={t('confirmPin')} onPress={confirmPin} />
    </>
  );

  return (
    <Sheet title={title} onClose={onClose} footer={footer} fullHeight>
      <Column gap="xs" style={styles.toolbar}>
        <Text variant="footnote" color="secondary">
          {t('pinHint')}
        </Text>
        <Row gap="xs" wrap>
          <Chip icon={Building} label={t('chooseCity')} onPress={() => setIsChoosingCity(true)} />
          <Chip
            icon={LocateFixed}
            label={t(
              isPositionRequested && positionStatus.isLocating ? 'locating' : 'useMyPosition',
            )}
            onPress={showPosition}
          />
        </Row>
        {isPositionRequested && (
          <PositionNotice status={positionStatus} onChooseCity={() => setIsChoosingCity(true)} />
        )}
      </Column>
      <Column flex>
        <MapView
          key={mapKey}
          area={area}
          centersOnPress
          onCameraChange={camera => setCoordinate(camera.center)}
        />
        <View style={styles.pin}>
          <PinSymbol icon={MapPin} tone="red" isSelected />
        </View>
      </Column>
      {isChoosingCity && (
        <CityPicker
          onSelectCity={({ center }) => showArea({ center, radiusKm: CITY_RADIUS_KM })}
          onClose={() => setIsChoosingCity(false)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: space.xl, paddingBottom: space.sm },
  pin: {
    ...PIN_MARKER_SIZE,
    position: 'absolute',
    bottom: '50%',
    alignSelf: 'center',
    pointerEvents: 'none',
  },
});
