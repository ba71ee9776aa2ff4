import {
  BackSide,
  Color,
  DirectionalLight,
  Mesh,
  MeshBasicMaterial,
  PlaneGeometry,
  PMREMGenerator,
  Scene,
  SphereGeometry,
  type Texture,
  type WebGLRenderer,
} from 'three';
import type { Point, Point2 } from '../parts/primitives';

const SOFTBOXES: { position: Point; size: Point2; intensity: number; color: string }[] = [
  { position: [-2, 8, 2], size: [7, 5], intensity: 4, color: '#ffffff' },
  { position: [-7, 3, 5], size: [4, 5], intensity: 4, color: '#fff6ec' },
  { position: [8, 2.5, -2], size: [2.2, 7], intensity: 6, color: '#e6f0ff' },
  { position: [-3, 3, -8], size: [8, 1.6], intensity: 4, color: '#ffffff' },
  { position: [4, 1, 8], size: [3, 3], intensity: 1.5, color: '#ffffff' },
];

/** Several weak shadow casters overlap into the soft occlusion that a large softbox gives. */
const SHADOW_LIGHTS: { position: Point; intensity: number }[] = [
  { position: [-3, 6, 4], intensity: 1.1 },
  { position: [1.5, 7, 1], intensity: 0.6 },
  { position: [5, 3.5, 3], intensity: 0.35 },
];

export function createEnvironment(renderer: WebGLRenderer): Texture {
  const room = new Scene();
  room.add(
    new Mesh(new SphereGeometry(20), new MeshBasicMaterial({ color: '#7c828c', side: BackSide })),
  );
  for (const { position, size, intensity, color } of SOFTBOXES) {
    const material = new MeshBasicMaterial({ color: new Color(color).multiplyScalar(intensity) });
    const softbox = new Mesh(new PlaneGeometry(...size), material);
    softbox.position.set(...position);
    softbox.lookAt(0, 0, 0);
    room.add(softbox);
  }
  return new PMREMGenerator(renderer).fromScene(room, 0.03).texture;
}

/** Lights whose shadows cover a sphere of `radius` around the origin. */
export function createShadowLights(radius: number): DirectionalLight[] {
  return SHADOW_LIGHTS.map(({ position, intensity }) => {
    const light = new DirectionalLight('#ffffff', intensity);
    light.position.set(...position);
    light.castShadow = true;
    light.shadow.mapSize.set(1024, 1024);
    light.shadow.radius = 4;
    light.shadow.normalBias = 0.012;
    light.shadow.bias = -0.0006;
    Object.assign(light.shadow.camera, {
      left: -radius,
      right: radius,
      top: radius,
      bottom: -radius,
      near: 2,
      far: 13,
    });
    // The subject stands still, so one shadow pass serves every view.
    light.shadow.autoUpdate = false;
    light.shadow.needsUpdate = true;
    return light;
  });
}
