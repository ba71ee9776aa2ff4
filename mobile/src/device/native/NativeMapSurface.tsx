import { type Camera, MAX_ZOOM, MIN_ZOOM } from '@hoverbook/core/geo/camera';
import { MAX_RASTER_ZOOM, RASTER_TILE_PIXELS, VECTOR_ZOOM } from '@hoverbook/core/geo/tile-set';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  LocalTile,
  Marker,
  Polygon,
  Polyline,
  type Region,
  UrlTile,
} from 'react-native-maps';
import { useTheme } from '../../theme/ThemeContext';
import type { MapMarker, MapShape, MapSurfaceProps } from '../mapSurface';
import {
  convertToCamera,
  convertToCoordinate,
  convertToLatLng,
  convertToRegion,
  isSameCamera,
} from './mapRegion';

const ANIMATION_MS = 250;

// On iOS the land tiles replace Apple's map, and MapView's clamping enforces the zoom limits.
const PLATFORM_PROPS = Platform.select({
  android: { mapType: 'none', minZoomLevel: MIN_ZOOM, maxZoomLevel: MAX_ZOOM } as const,
});

function TileLayer({ urlTemplate, isBase }: { urlTemplate: string; isBase: boolean }) {
  return Platform.OS === 'android' ? (
    <LocalTile
      useAssets
      pathTemplate={urlTemplate.replace('asset:/', '')}
      tileSize={RASTER_TILE_PIXELS}
      zIndex={isBase ? -2 : -1}
    />
  ) : (
    <UrlTile
      urlTemplate={urlTemplate}
      tileSize={RASTER_TILE_PIXELS}
      maximumNativeZ={isBase ? undefined : MAX_RASTER_ZOOM}
      shouldReplaceMapContent={isBase}
    />
  );
}

function NativeShape({ shape, zIndex }: { shape: MapShape; zIndex: number }) {
  const coordinates = useMemo(() => shape.coordinates.map(convertToLatLng), [shape.coordinates]);
  const shapeProps = {
    coordinates,
    zIndex,
    strokeColor: shape.stroke?.color ?? 'transparent',
    strokeWidth: shape.stroke?.width ?? 0,
  };
  return shape.fillColor ? (
    <Polygon {...shapeProps} fillColor={shape.fillColor} />
  ) : (
    <Polyline {...shapeProps} />
  );
}

function NativeMarker({ marker, zIndex }: { marker: MapMarker; zIndex: number }) {
  const { coordinate, width, height, anchorY, content, action } = marker;
  return (
    <Marker
      coordinate={convertToLatLng(coordinate)}
      // Google Maps reads `anchor`, and MapKit reads `centerOffset`.
      anchor={{ x: 0.5, y: anchorY }}
      centerOffset={{ x: 0, y: (0.5 - anchorY) * height }}
      zIndex={zIndex}
      accessibilityLabel={action?.label}
      stopPropagation={action !== undefined}
      onPress={action?.onPress}
    >
      <View collapsable={false} style={{ width, height }}>
        {content}
      </View>
    </Marker>
  );
}

function NativeMap(props: MapSurfaceProps & { scheme: 'light' | 'dark' }) {
  const { viewport, tileRootUrl, shapes, markers, scheme, onCameraChange, onPress } = props;
  const mapRef = useRef<MapView>(null);
  const shownCameraRef = useRef<Camera>(undefined);
  const [initialRegion] = useState(() => convertToRegion(viewport));
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const shownCamera = shownCameraRef.current;
    if (!isReady || (shownCamera && isSameCamera(viewport, shownCamera))) return;
    shownCameraRef.current = viewport;
    mapRef.current?.animateToRegion(convertToRegion(viewport), ANIMATION_MS);
  }, [isReady, viewport]);

  function handleRegionChange(region: Region) {
    const camera = convertToCamera(region, viewport.width);
    if (!isReady || isSameCamera(viewport, camera)) return;
    shownCameraRef.current = camera;
    onCameraChange(camera);
  }

  return (
    <MapView
      {...PLATFORM_PROPS}
      ref={mapRef}
      initialRegion={initialRegion}
      userInterfaceStyle={scheme}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={handleRegionChange}
      onPress={({ nativeEvent }) => {
        if (nativeEvent.action !== 'marker-press')
          onPress(convertToCoordinate(nativeEvent.coordinate));
      }}
      style={StyleSheet.absoluteFill}
    >
      <TileLayer urlTemplate={`${tileRootUrl}/land-${scheme}.png`} isBase />
      {viewport.zoom < VECTOR_ZOOM && (
        <TileLayer urlTemplate={`${tileRootUrl}/{z}/{x}/{y}.png`} isBase={false} />
      )}
      {shapes.map((shape, index) => (
        <NativeShape key={shape.key} shape={shape} zIndex={index} />
      ))}
      {markers.map((marker, index) => (
        <NativeMarker key={marker.key} marker={marker} zIndex={index} />
      ))}
    </MapView>
  );
}

/** Draws with react-native-maps. It remounts with the theme, because tiles and markers are cached. */
export function NativeMapSurface(props: MapSurfaceProps) {
  const scheme = useTheme().isDark ? 'dark' : 'light';
  return <NativeMap key={scheme} {...props} scheme={scheme} />;
}
