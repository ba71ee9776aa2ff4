import { renderAerialScene } from './aerial/render-scene';
import { createCanvasContext } from './canvas';
import { COVER_DESIGNS, type FlightCover, type LineUpCover } from './designs/covers';
import { createAircraft } from './designs/create-aircraft';
import { type RenderedPicture, scaleSize, type Size } from './formats';
import { createGroup, ORIGIN, type Point, setPose } from './parts/primitives';
import { drawBackdrop } from './stage/backdrop';
import type { View } from './stage/framing';
import { Stage } from './stage/stage';

const SIZE = { width: 1280, height: 720 };
const LINE_UP_VIEW: View = {
  azimuthDegrees: 0,
  elevationDegrees: 24,
  fill: [0.86, 0.76],
  anchor: [0.5, 0.48],
};

/** Floor positions by the number of aircraft. */
// prettier-ignore
const LINE_UP_POSITIONS: Record<number, Point[]> = {
  2: [[-0.85, 0, 0.55], [0.95, 0, -0.65]],
  3: [[0, 0, 1], [-1.45, 0, -0.95], [1.45, 0, -0.95]],
};

function renderLineUp({ modelIds, backdrop }: LineUpCover, size: Size): string {
  const aircraft = modelIds.map((modelId, index) => {
    const position = LINE_UP_POSITIONS[modelIds.length]?.[index] ?? ORIGIN;
    const inwardYaw = position[0] < 0 ? 0.5 : -0.5;
    return setPose(createAircraft(modelId), position, [0, inwardYaw, 0]);
  });
  const stage = new Stage(createGroup(...aircraft), { hasFloor: true });
  const dataUrl = stage.renderView(LINE_UP_VIEW, drawBackdrop(size, backdrop));
  stage.dispose();
  return dataUrl;
}

/** Enlarging a half-size render softens the landscape, as a lens focused on the aircraft would. */
function drawLandscape(sceneId: string, size: Size): HTMLCanvasElement {
  const context = createCanvasContext(size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(
    renderAerialScene(sceneId, scaleSize(size, 0.5)),
    0,
    0,
    size.width,
    size.height,
  );
  return context.canvas;
}

function renderFlight({ modelId, sceneId, heading }: FlightCover, size: Size): string {
  const side = heading === 'left' ? 1 : -1;
  const aircraft = setPose(createAircraft(modelId), ORIGIN, [0.04, 0, side * 0.1]);
  const view: View = {
    azimuthDegrees: side * 26,
    elevationDegrees: 17,
    fill: [0.66, 0.68],
    anchor: [0.5 + side * 0.04, 0.48],
  };
  const stage = new Stage(aircraft, { hasFloor: false });
  const dataUrl = stage.renderView(view, drawLandscape(sceneId, size));
  stage.dispose();
  return dataUrl;
}

export function renderCoverPictures(articleId: string, pixelRatio: number): RenderedPicture[] {
  const design = COVER_DESIGNS[articleId];
  if (!design) throw new Error(`No entry in COVER_DESIGNS for articleId "${articleId}"`);
  const size = scaleSize(SIZE, pixelRatio);
  const dataUrl = 'sceneId' in design ? renderFlight(design, size) : renderLineUp(design, size);
  return [{ name: `${articleId}-cover`, dataUrl }];
}
