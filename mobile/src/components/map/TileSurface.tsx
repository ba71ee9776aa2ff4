import { StyleSheet, View } from 'react-native';
import type { MapSurfaceProps } from '../../device/mapSurface';
import { DRAWN_MARGIN } from './drawnViewport';
import { TileLayers } from './TileLayers';
import { useMapGestures } from './useMapGestures';

/** A map surface made of plain views, for phones that cannot run react-native-maps. */
export function TileSurface(props: MapSurfaceProps) {
  const { viewport, tileRootUrl, shapes, markers } = props;
  const { responderProps, layerOffset } = useMapGestures(props);
  const transform = [
    { translateX: layerOffset.x },
    { translateY: layerOffset.y },
    { scale: layerOffset.scale },
  ];
  return (
    <View {...responderProps} testID="map-surface" style={styles.surface}>
      <View style={[styles.layers, { transform }]}>
        <TileLayers
          viewport={viewport}
          tileRootUrl={tileRootUrl}
          shapes={shapes}
          markers={markers}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { position: 'absolute', inset: 0, overflow: 'hidden', userSelect: 'none' },
  layers: { position: 'absolute', inset: -DRAWN_MARGIN, pointerEvents: 'box-none' },
});
