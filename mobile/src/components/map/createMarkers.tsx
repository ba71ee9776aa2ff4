import type { Language } from '@hoverbook/core/common/language';
import { createProjection, getVisibleBox, type Viewport } from '@hoverbook/core/geo/camera';
import { type Coordinate, isInsideBox } from '@hoverbook/core/geo/coordinate';
import type { MapMarker } from '../../device/mapSurface';
import { formatDistance } from '../../i18n/formatDistance';
import { mapStrings } from '../../i18n/mapStrings';
import { mapSize, typography } from '../../theme/tokens';
import { PinSymbol, PlaceName, PositionSymbol, RingLabel } from './MapSymbols';
import { groupPins, type MapPin, type PinGroup } from './pinGroups';
import { areOverlapping, layOutLabels, type PositionedLabel, type Rectangle } from './placeLabels';
import type { Ring } from './ringsAndGrid';

export const PIN_MARKER_SIZE = {
  width: mapSize.selectedPin,
  height: mapSize.selectedPin + mapSize.pinStem,
};

interface MarkerOptions {
  viewport: Viewport;
  language: Language;
  rings: Ring[];
  position?: Coordinate;
  pins: readonly MapPin[];
  selectedPinId?: string;
  /** Without it, pins are not buttons. */
  onPressGroup?(group: PinGroup): void;
}

function createPinMarker(group: PinGroup, options: MarkerOptions): MapMarker {
  const { language, selectedPinId, onPressGroup } = options;
  const [{ id, coordinate, label, icon, tone }, ...otherPins] = group;
  const isSelected = group.some(pin => pin.id === selectedPinId);
  const groupValues = { name: label, count: otherPins.length, total: group.length };
  return {
    ...PIN_MARKER_SIZE,
    key: `pin/${id}/${group.length}/${isSelected}`,
    coordinate,
    anchorY: 1,
    content: <PinSymbol icon={icon} tone={tone} pinCount={group.length} isSelected={isSelected} />,
    action: onPressGroup && {
      label: otherPins.length > 0 ? mapStrings[language]('pinGroup', groupValues) : label,
      onPress: () => onPressGroup(group),
    },
  };
}

function createRingMarker(radiusKm: number, coordinate: Coordinate, language: Language): MapMarker {
  const text = formatDistance(radiusKm, language);
  return {
    key: `ring/${text}`,
    coordinate,
    width: mapSize.ringLabelWidth,
    height: typography.badge.lineHeight,
    anchorY: 0.5,
    content: <RingLabel text={text} />,
  };
}

function createPositionMarker(coordinate: Coordinate): MapMarker {
  return {
    key: 'position',
    coordinate,
    width: mapSize.positionHalo,
    height: mapSize.positionHalo,
    anchorY: 0.5,
    content: <PositionSymbol />,
  };
}

function createNameMarker(label: PositionedLabel, language: Language): MapMarker {
  const text = label.name[language];
  return {
    key: `name/${text}/${label.center.lat}/${label.center.lng}/${label.lineOffset}`,
    coordinate: label.center,
    width: label.width,
    height: 3 * label.height,
    anchorY: 0.5,
    content: <PlaceName text={text} label={label} />,
  };
}

/** Place names, ring labels, the user's position and pins, in drawing order. */
export function createMarkers(options: MarkerOptions): MapMarker[] {
  const { viewport, language, rings, position, pins } = options;
  const box = getVisibleBox(viewport);
  const { getPoint } = createProjection(viewport);

  function getRectangle({ coordinate, width, height, anchorY }: MapMarker): Rectangle {
    const { x, y } = getPoint(coordinate);
    return { x, y: y + (0.5 - anchorY) * height, width, height };
  }

  const symbols = [
    ...(position ? [createPositionMarker(position)] : []),
    ...groupPins(pins, viewport)
      .sort(([first], [second]) => second.coordinate.lat - first.coordinate.lat)
      .map(group => createPinMarker(group, options)),
  ].filter(marker => isInsideBox(marker.coordinate, box));

  const isUncovered = (marker: MapMarker) =>
    !symbols.some(symbol => areOverlapping(getRectangle(symbol), getRectangle(marker)));
  const ringLabels = rings.flatMap(
    ({ radiusKm, labelCoordinates }) =>
      labelCoordinates
        .map(coordinate => createRingMarker(radiusKm, coordinate, language))
        .find(isUncovered) ?? [],
  );

  const names = layOutLabels(viewport, language, [...ringLabels, ...symbols].map(getRectangle));
  return [...names.map(name => createNameMarker(name, language)), ...ringLabels, ...symbols];
}
