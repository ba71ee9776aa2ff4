import {
  CanvasTexture,
  DoubleSide,
  Mesh,
  MeshBasicMaterial,
  NoBlending,
  type Object3D,
  OrthographicCamera,
  PlaneGeometry,
  Scene,
  ShaderMaterial,
  type WebGLRenderer,
  WebGLRenderTarget,
} from 'three';
import { createCanvasContext } from '../canvas';
import { QUARTER_TURN } from '../parts/primitives';

const MAP_SIZE = 512;
const SHADOW_COLOR = '#0e1a30';

/** Parts near the floor cast a tight, dark shadow and higher parts a wide, faint one. */
const LAYERS = [
  { falloffHeight: 0.05, blurPixels: 3, opacity: 0.6 },
  { falloffHeight: 0.25, blurPixels: 10, opacity: 0.5 },
  { falloffHeight: 2, blurPixels: 26, opacity: 0.58 },
];

/** Writes the height above the floor to the red channel. */
const HEIGHT_MATERIAL = new ShaderMaterial({
  side: DoubleSide,
  blending: NoBlending,
  vertexShader: `
    varying float height;
    void main() {
      height = (modelMatrix * vec4(position, 1.0)).y;
      gl_Position = projectionMatrix * modelViewMatrix * vec4(position, 1.0);
    }`,
  fragmentShader: `
    varying float height;
    void main() { gl_FragColor = vec4(height, 0.0, 0.0, 1.0); }`,
});

function renderHeightMap(renderer: WebGLRenderer, subject: Object3D, radius: number): Uint8Array {
  const camera = new OrthographicCamera(-radius, radius, radius, -radius, -0.1, 5).rotateX(
    QUARTER_TURN,
  );
  const scene = new Scene().add(subject.clone());
  scene.overrideMaterial = HEIGHT_MATERIAL;
  const target = new WebGLRenderTarget(MAP_SIZE, MAP_SIZE);
  const pixels = new Uint8Array(MAP_SIZE * MAP_SIZE * 4);
  renderer.setRenderTarget(target);
  renderer.render(scene, camera);
  renderer.readRenderTargetPixels(target, 0, 0, MAP_SIZE, MAP_SIZE, pixels);
  renderer.setRenderTarget(null);
  target.dispose();
  return pixels;
}

function drawSilhouette(heightMap: Uint8Array, falloffHeight: number): HTMLCanvasElement {
  const image = new ImageData(MAP_SIZE, MAP_SIZE);
  for (let offset = 0; offset < heightMap.length; offset += 4) {
    const height = (heightMap[offset] ?? 0) / 255;
    image.data.fill(255, offset, offset + 3);
    image.data[offset + 3] = (heightMap[offset + 3] ?? 0) * Math.exp(-height / falloffHeight);
  }
  const context = createCanvasContext(MAP_SIZE, MAP_SIZE);
  context.putImageData(image, 0, 0);
  return context.canvas;
}

/** A transparent floor that carries the soft shadow of everything within `radius` of the origin. */
export function createContactShadow(
  renderer: WebGLRenderer,
  subject: Object3D,
  radius: number,
): Mesh {
  const heightMap = renderHeightMap(renderer, subject, radius);
  const context = createCanvasContext(MAP_SIZE, MAP_SIZE);
  for (const { falloffHeight, blurPixels, opacity } of LAYERS) {
    context.filter = `blur(${blurPixels}px)`;
    context.globalAlpha = opacity;
    context.drawImage(drawSilhouette(heightMap, falloffHeight), 0, 0);
  }
  const material = new MeshBasicMaterial({
    color: SHADOW_COLOR,
    toneMapped: false,
    map: new CanvasTexture(context.canvas),
    transparent: true,
    depthWrite: false,
  });
  const floor = new Mesh(
    new PlaneGeometry(radius * 2, radius * 2).rotateX(-QUARTER_TURN),
    material,
  );
  floor.renderOrder = -1;
  return floor;
}
