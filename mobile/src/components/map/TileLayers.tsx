import { createProjection, getVisibleBox } from '@hoverbook/core/geo/camera';
import { listTiles, unprojectPoint } from '@hoverbook/core/geo/mercator';
import { clipToTileSet, VECTOR_ZOOM } from '@hoverbook/core/geo/tile-set';
import { memo } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { MapSurfaceProps } from '../../device/mapSurface';
import { Touchable } from '../Touchable';
import { getDrawnViewport } from './drawnViewport';

type LayerProps<Key extends keyof MapSurfaceProps> = Pick<MapSurfaceProps, 'viewport' | Key>;

function RasterLayer({ viewport, tileRootUrl }: LayerProps<'tileRootUrl'>) {
  const { getPoint } = createProjection(viewport);
  const zoom = Math.floor(viewport.zoom);
  // Whole points, because translucent tiles show any gap or overlap as a seam.
  const getCorner = (x: number, y: number) => {
    const point = getPoint(unprojectPoint({ x, y }, 2 ** zoom));
    return { left: Math.round(point.x), top: Math.round(point.y) };
  };
  return listTiles(clipToTileSet(getVisibleBox(viewport)), zoom).map(({ x, y }) => {
    const start = getCorner(x, y);
    const end = getCorner(x + 1, y + 1);
    const uri = `${tileRootUrl}/${zoom}/${x}/${y}.png`;
    const frame = { ...start, width: end.left - start.left, height: end.top - start.top };
    return <Image key={uri} source={{ uri }} fadeDuration={0} style={[styles.item, frame]} />;
  });
}

function ShapeLayer({ viewport, shapes }: LayerProps<'shapes'>) {
  const { getPoint } = createProjection(viewport);
  return (
    <Svg width={viewport.width} height={viewport.height} style={styles.item}>
      {shapes.map(({ key, coordinates, fillColor, stroke }) => {
        const points = coordinates
          .map(getPoint)
          .map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`);
        return (
          <Path
            key={key}
            d={`M${points.join('L')}${fillColor ? 'Z' : ''}`}
            fill={fillColor ?? 'none'}
            stroke={stroke?.color}
            strokeWidth={stroke?.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}

function MarkerLayer({ viewport, markers }: LayerProps<'markers'>) {
  const { getPoint } = createProjection(viewport);
  return markers.map(({ key, coordinate, width, height, anchorY, content, action }) => {
    const { x, y } = getPoint(coordinate);
    const frame = { left: x - width / 2, top: y - anchorY * height, width, height };
    return action ? (
      <Touchable
        key={key}
        aria-label={action.label}
        onPress={action.onPress}
        style={[styles.item, frame]}
      >
        {content}
      </Touchable>
    ) : (
      <View key={key} aria-hidden style={[styles.item, styles.inert, frame]}>
        {content}
      </View>
    );
  });
}

/** Everything that `TileSurface` draws. Memoized, because a gesture only transforms its parent. */
export const TileLayers = memo(function TileLayers(
  props: LayerProps<'tileRootUrl' | 'shapes' | 'markers'>,
) {
  const viewport = getDrawnViewport(props.viewport);
  return (
    <>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.inert]}>
        {viewport.zoom < VECTOR_ZOOM && (
          <RasterLayer viewport={viewport} tileRootUrl={props.tileRootUrl} />
        )}
        <ShapeLayer viewport={viewport} shapes={props.shapes} />
      </View>
      <MarkerLayer viewport={viewport} markers={props.markers} />
    </>
  );
});

const styles = StyleSheet.create({
  item: { position: 'absolute' },
  inert: { pointerEvents: 'none' },
});
