import { type Camera, type MapArea, MAX_ZOOM } from '@hoverbook/core/geo/camera';
import type { Coordinate } from '@hoverbook/core/geo/coordinate';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice } from '../../device/DeviceContext';
import { mapStrings } from '../../i18n/mapStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { mapSize, space } from '../../theme/tokens';
import { createMarkers } from './createMarkers';
import { getDrawnViewport } from './drawnViewport';
import { CameraButtons, MapLegend } from './MapControls';
import { groupPins, type MapPin, type PinGroup } from './pinGroups';
import { createRings, type MapRings } from './ringsAndGrid';
import { TileSurface } from './TileSurface';
import { useMapCamera } from './useMapCamera';
import { useMapColors } from './useMapColors';
import { useMapShapes } from './useMapShapes';

const GROUP_ZOOM_STEP = 2;

interface MapViewProps extends PropsWithChildren {
  /** What the map opens on. It returns there whenever the area's values change. */
  area: MapArea;
  pins?: readonly MapPin[];
  selectedPinId?: string;
  /** Receives undefined when the user taps the map beside the pins. */
  onSelectPin?(pinId: string | undefined): void;
  /** The user's own position, drawn as a dot. */
  position?: Coordinate;
  rings?: MapRings;
  /** A picture of fixed height that ignores touches, for use in scrolling content. */
  isStatic?: boolean;
  /** Fits `area` above the space that a card at the bottom covers. */
  hasCard?: boolean;
  centersOnPress?: boolean;
  onCameraChange?(camera: Camera): void;
}

/** The bundled map. It fills its parent, and `children`, such as a card, float at its bottom. */
export function MapView(props: MapViewProps) {
  const { area, pins = [], selectedPinId, onSelectPin, position, isStatic, children } = props;
  const t = useStrings(mapStrings);
  const language = useLanguage();
  const insets = useSafeAreaInsets();
  const { tileRootUrl, NativeSurface } = useDevice().map;
  const Surface = NativeSurface ?? TileSurface;
  const camera = useMapCamera(area, props.hasCard ? mapSize.card : 0, props.onCameraChange);
  const { viewport, setCamera } = camera;

  const drawnViewport = getDrawnViewport(viewport);
  const rings = props.rings ? createRings(viewport, props.rings) : [];
  const shapes = useMapShapes(drawnViewport, rings);

  /** Zooms in on pins that a larger zoom separates, and otherwise selects each in turn. */
  function handleGroupPress(group: PinGroup) {
    if (groupPins(group, { ...viewport, zoom: MAX_ZOOM }).length > 1) {
      setCamera({ center: group[0].coordinate, zoom: viewport.zoom + GROUP_ZOOM_STEP });
    } else {
      const selectedIndex = group.findIndex(pin => pin.id === selectedPinId);
      onSelectPin?.((group[selectedIndex + 1] ?? group[0]).id);
    }
  }

  function handlePress(coordinate: Coordinate) {
    if (props.centersOnPress) setCamera({ center: coordinate, zoom: viewport.zoom });
    onSelectPin?.(undefined);
  }

  const markers = createMarkers({
    viewport: drawnViewport,
    language,
    rings,
    position,
    pins,
    selectedPinId,
    onPressGroup: onSelectPin && handleGroupPress,
  });

  return (
    <View
      role="group"
      aria-label={t('map')}
      onLayout={camera.handleLayout}
      style={[isStatic ? styles.static : styles.fill, { backgroundColor: useMapColors().land }]}
    >
      <Surface
        viewport={viewport}
        tileRootUrl={tileRootUrl}
        shapes={shapes}
        markers={markers}
        onCameraChange={setCamera}
        onPress={handlePress}
      />
      {!isStatic && (
        <CameraButtons
          camera={viewport}
          onCameraChange={setCamera}
          onRecenter={camera.isMoved ? camera.resetCamera : undefined}
        />
      )}
      <MapLegend camera={viewport} />
      <View style={[styles.bottomBar, { paddingBottom: insets.bottom }]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  static: { height: mapSize.staticHeight, overflow: 'hidden', pointerEvents: 'none' },
  bottomBar: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    left: space.md,
    pointerEvents: 'box-none',
  },
});
