import {
  Color,
  DoubleSide,
  type Group,
  InstancedMesh,
  type IUniform,
  MathUtils,
  Mesh,
  Object3D,
  type PerspectiveCamera,
  ShaderMaterial,
  SphereGeometry,
} from 'three';
import { ParametricGeometry } from 'three/addons/geometries/ParametricGeometry.js';
import type { Size } from '../formats';
import { createGroup, QUARTER_TURN, setPose } from '../parts/primitives';
import { type Prop, PROP_GEOMETRIES } from './props';

export interface ShaderInputs {
  sceneId: string;
  uniforms: Record<string, IUniform>;
}

const PIXELS_PER_COLUMN = 4;
const PIXELS_PER_ROW = 2;
const SHADER_SOURCES = import.meta.glob<string>('./*/*.{glsl,vert,frag}', {
  query: '?raw',
  import: 'default',
  eager: true,
});

function joinSources(filePaths: string[]): string {
  const sources = filePaths.map(filePath => {
    const source = SHADER_SOURCES[`./${filePath}`];
    if (!source) throw new Error(`Missing shader tools/studio/aerial/${filePath}`);
    return source;
  });
  return sources.join('\n');
}

function createMaterial(program: 'sky' | 'ground' | 'prop', { sceneId, uniforms }: ShaderInputs) {
  const sharedPaths = ['shaders/common.glsl', `terrains/${sceneId}.glsl`];
  return new ShaderMaterial({
    uniforms,
    vertexShader: joinSources([...sharedPaths, `shaders/${program}.vert`]),
    fragmentShader: joinSources([
      ...sharedPaths,
      'shaders/atmosphere.glsl',
      `shaders/${program}.frag`,
    ]),
  });
}

export function createSky(radius: number, inputs: ShaderInputs): Mesh {
  const sky = new Mesh(new SphereGeometry(radius), createMaterial('sky', inputs));
  sky.material.side = DoubleSide;
  // Drawn last, so that only the pixels left uncovered are shaded.
  sky.renderOrder = 1;
  return sky;
}

/** A flat fan that covers the camera's view, finest nearby. The vertex shader raises it. */
export function createGround(
  camera: PerspectiveCamera,
  depth: number,
  size: Size,
  inputs: ShaderInputs,
): Mesh {
  const altitude = camera.position.y;
  const pitch = -camera.rotation.x;
  const halfFieldOfView = MathUtils.degToRad(camera.fov / 2);
  const frameBottom = altitude * Math.tan(QUARTER_TURN - pitch - halfFieldOfView);
  // Hills nearer than the bottom of the frame can still rise into it.
  const start = Math.min(frameBottom * 0.15, frameBottom * 1.1);
  const growth = 1 + (depth - start) / altitude;
  const geometry = new ParametricGeometry(
    (column, row, target) => {
      const forward = start + altitude * (growth ** row - 1);
      const viewDepth = forward * Math.cos(pitch) + altitude * Math.sin(pitch);
      const width = 2.1 * viewDepth * Math.tan(halfFieldOfView) * camera.aspect;
      target.set((column - 0.5) * width, 0, -forward);
    },
    Math.round(size.width / PIXELS_PER_COLUMN),
    Math.round(size.height / PIXELS_PER_ROW),
  );
  geometry.rotateY(camera.rotation.y).translate(camera.position.x, 0, camera.position.z);
  return new Mesh(geometry, createMaterial('ground', inputs));
}

export function createPropMeshes(
  props: Prop[],
  inputs: ShaderInputs,
  pass: 'color' | 'depth',
): Group {
  const meshes = [...new Set(props.map(prop => prop.shape))].map(shape => {
    const material = createMaterial('prop', inputs);
    material.defines = { [shape.toUpperCase()]: true };
    if (pass === 'depth') material.fragmentShader = 'void main() { gl_FragColor = vec4(1.0); }';
    const instances = props.filter(prop => prop.shape === shape);
    const mesh = new InstancedMesh(PROP_GEOMETRIES[shape], material, instances.length);
    instances.forEach(({ position, rotation, size, color }, index) => {
      const pose = setPose(new Object3D(), position, rotation);
      pose.scale.set(...size);
      pose.updateMatrix();
      mesh.setMatrixAt(index, pose.matrix);
      mesh.setColorAt(index, new Color(color));
    });
    // The bounds that three computes ignore the terrain height added in the shader.
    mesh.frustumCulled = false;
    return mesh;
  });
  return createGroup(...meshes);
}
