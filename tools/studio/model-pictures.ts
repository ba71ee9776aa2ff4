import { Box3, type Object3D } from 'three';
import { createAircraft } from './designs/create-aircraft';
import { type RenderedPicture, scaleSize } from './formats';
import { CATALOG_BACKDROP, drawBackdrop } from './stage/backdrop';
import type { View } from './stage/framing';
import { Stage } from './stage/stage';

const SIZE = { width: 1200, height: 900 };

const TALL_AIRCRAFT_HEIGHT = 0.74;

function getViews(aircraft: Object3D): Record<string, View> {
  // A lower camera shows the tank or payload that hangs under a tall aircraft.
  const isTall = new Box3().setFromObject(aircraft).max.y > TALL_AIRCRAFT_HEIGHT;
  return {
    angle: {
      azimuthDegrees: isTall ? 24 : 32,
      elevationDegrees: isTall ? 16 : 25,
      fill: [0.9, 0.78],
      anchor: [0.5, 0.48],
    },
    front: { azimuthDegrees: 0, elevationDegrees: 9, fill: [1.22, 0.72], anchor: [0.5, 0.48] },
    top: { azimuthDegrees: 0, elevationDegrees: 78, fill: [0.88, 0.86], anchor: [0.5, 0.5] },
  };
}

export function renderModelPictures(modelId: string, pixelRatio: number): RenderedPicture[] {
  const backdrop = drawBackdrop(scaleSize(SIZE, pixelRatio), CATALOG_BACKDROP);
  const aircraft = createAircraft(modelId);
  const stage = new Stage(aircraft, { hasFloor: true });
  const pictures = Object.entries(getViews(aircraft)).map(([viewName, view]) => ({
    name: `${modelId}-${viewName}`,
    dataUrl: stage.renderView(view, backdrop),
  }));
  stage.dispose();
  return pictures;
}
