import {
  Color,
  DepthTexture,
  MathUtils,
  OrthographicCamera,
  PerspectiveCamera,
  Scene,
  Vector3,
  WebGLRenderer,
  WebGLRenderTarget,
} from 'three';
import { createCanvasContext } from '../canvas';
import { scaleSize, type Size } from '../formats';
import { createGround, createPropMeshes, createSky } from './meshes';
import { type AerialScene, getAerialScene } from './scenes';

const SHADOW_MAP_SIZE = 2048;
const FOCAL_LENGTH_MM = 33;
/** Most edges are painted by the shaders, where multisampling would not smooth them. */
const SUPERSAMPLING = 1.4;

function createCamera(scene: AerialScene, { width, height }: Size): PerspectiveCamera {
  const [, altitude] = scene.cameraPosition;
  const camera = new PerspectiveCamera(
    undefined,
    width / height,
    altitude * 0.05,
    (scene.groundDepth + altitude) * 3,
  );
  camera.setFocalLength(FOCAL_LENGTH_MM);
  camera.position.set(...scene.cameraPosition);
  camera.rotation.set(
    MathUtils.degToRad(-scene.pitchDegrees),
    MathUtils.degToRad(scene.headingDegrees ?? 0),
    0,
    'YXZ',
  );
  return camera;
}

function getSunDirection({ sunDegrees: [azimuth, elevation] }: AerialScene): Vector3 {
  return new Vector3().setFromSphericalCoords(
    1,
    MathUtils.degToRad(90 - elevation),
    MathUtils.degToRad(180 - azimuth),
  );
}

/** Looks along the sunlight at the ground in the middle of the picture. */
function createSunCamera(camera: PerspectiveCamera, sunDirection: Vector3): OrthographicCamera {
  const viewDirection = camera.getWorldDirection(new Vector3());
  const range = camera.position.y / -viewDirection.y;
  const focus = camera.position.clone().addScaledVector(viewDirection, range);
  const radius = range * 1.3;
  const sunCamera = new OrthographicCamera(
    -radius,
    radius,
    radius,
    -radius,
    -radius * 1.5,
    radius * 1.5,
  );
  sunCamera.position.copy(focus).add(sunDirection);
  sunCamera.lookAt(focus);
  sunCamera.updateMatrixWorld();
  return sunCamera;
}

function createAtmosphereUniforms({ light, visibility, mistHeight = 0 }: AerialScene) {
  return {
    sunColor: { value: new Color(light.sunColor).multiplyScalar(light.sunIntensity) },
    horizonColor: { value: new Color(light.horizonColor) },
    zenithColor: { value: new Color(light.zenithColor) },
    visibility: { value: visibility },
    mistHeight: { value: mistHeight },
  };
}

export function renderAerialScene(sceneId: string, size: Size): HTMLCanvasElement {
  const scene = getAerialScene(sceneId);
  const camera = createCamera(scene, size);
  const sunDirection = getSunDirection(scene);
  const sunCamera = createSunCamera(camera, sunDirection);
  const depthTexture = new DepthTexture(SHADOW_MAP_SIZE, SHADOW_MAP_SIZE);
  const uniforms = {
    ...createAtmosphereUniforms(scene),
    sunDirection: { value: sunDirection },
    shadowMap: { value: depthTexture },
    shadowMatrix: {
      value: sunCamera.projectionMatrix.clone().multiply(sunCamera.matrixWorldInverse),
    },
  };
  const inputs = { sceneId, uniforms };
  const props = scene.createProps?.() ?? [];

  const renderer = new WebGLRenderer();
  const renderSize = scaleSize(size, SUPERSAMPLING);
  renderer.setSize(renderSize.width, renderSize.height);
  const shadowTarget = new WebGLRenderTarget(SHADOW_MAP_SIZE, SHADOW_MAP_SIZE, { depthTexture });
  renderer.setRenderTarget(shadowTarget);
  renderer.render(createPropMeshes(props, inputs, 'depth'), sunCamera);
  renderer.setRenderTarget(null);
  const world = new Scene().add(
    createPropMeshes(props, inputs, 'color'),
    createGround(camera, scene.groundDepth, size, inputs),
    createSky(camera.far * 0.9, inputs),
  );
  renderer.render(world, camera);

  const context = createCanvasContext(size.width, size.height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(renderer.domElement, 0, 0, size.width, size.height);
  renderer.dispose();
  renderer.forceContextLoss();
  return context.canvas;
}
