import type { Viewport } from '@hoverbook/core/geo/camera';
import type { MapShape } from '../../device/mapSurface';
import { size } from '../../theme/tokens';
import { createGridLines, type Ring } from './ringsAndGrid';
import { useMapColors } from './useMapColors';
import { useWaterShapes } from './useWaterShapes';

export function useMapShapes(viewport: Viewport, rings: Ring[]): MapShape[] {
  const colors = useMapColors();
  const referenceShapes = [
    ...createGridLines(viewport).map(coordinates => ({
      coordinates,
      stroke: { color: colors.grid, width: size.border },
    })),
    ...rings.map(({ outline }) => ({
      coordinates: outline,
      fillColor: colors.ringFill,
      stroke: { color: colors.ring, width: size.border },
    })),
  ];
  // MapKit stacks overlays in the order of mounting, so these remount above newly visible water.
  const cameraKey = `${viewport.center.lat}/${viewport.center.lng}/${viewport.zoom}`;
  return [
    ...useWaterShapes(viewport),
    ...referenceShapes.map((shape, index) => ({ ...shape, key: `${cameraKey}/${index}` })),
  ];
}
