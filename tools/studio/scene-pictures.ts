import { renderAerialScene } from './aerial/render-scene';
import { getAerialScene } from './aerial/scenes';
import { encodeCanvas } from './canvas';
import { type RenderedPicture, scaleSize } from './formats';

const SIZES = {
  landscape: { width: 1280, height: 960 },
  portrait: { width: 900, height: 1200 },
};

export function renderScenePictures(sceneId: string, pixelRatio: number): RenderedPicture[] {
  const size = scaleSize(SIZES[getAerialScene(sceneId).orientation], pixelRatio);
  return [{ name: sceneId, dataUrl: encodeCanvas(renderAerialScene(sceneId, size)) }];
}
