import { renderCoverPictures } from './cover-pictures';
import { renderModelPictures } from './model-pictures';
import { renderScenePictures } from './scene-pictures';

window.studio = {
  models: renderModelPictures,
  covers: renderCoverPictures,
  scenes: renderScenePictures,
};
