import {
  CanvasTexture,
  CircleGeometry,
  type Group,
  Mesh,
  MeshStandardMaterial,
  SRGBColorSpace,
} from 'three';
import { createCanvasContext } from '../canvas';
import { GUNMETAL, RUBBER } from './materials';
import {
  createCylinder,
  createGroup,
  createRing,
  FULL_TURN,
  ORIGIN,
  QUARTER_TURN,
  setPose,
} from './primitives';

const TEXTURE_SIZE = 256;

/** Paints the baffles, coating colours and softbox reflections seen through a front element. */
function createGlassTexture(): CanvasTexture {
  const context = createCanvasContext(TEXTURE_SIZE, TEXTURE_SIZE);
  context.translate(TEXTURE_SIZE / 2, TEXTURE_SIZE / 2);
  context.scale(TEXTURE_SIZE / 2, TEXTURE_SIZE / 2);
  context.fillStyle = '#040509';
  context.fillRect(-1, -1, 2, 2);

  const drawGlow = (x: number, y: number, radius: number, color: string) => {
    const gradient = context.createRadialGradient(x, y, 0, x, y, radius);
    gradient.addColorStop(0, color);
    gradient.addColorStop(1, `${color}00`);
    context.fillStyle = gradient;
    context.fillRect(-1, -1, 2, 2);
  };
  const drawArc = (radius: number, width: number, color: string, start = 0, end = FULL_TURN) => {
    context.beginPath();
    context.arc(0, 0, radius, start, end);
    context.lineWidth = width;
    context.strokeStyle = color;
    context.stroke();
  };

  drawGlow(0.2, 0.26, 0.56, '#1d6fc4');
  drawGlow(-0.24, -0.14, 0.46, '#53309c');
  drawGlow(0.3, 0.36, 0.22, '#45d6cf');
  drawArc(0.11, 0.22, '#020206');
  for (const radius of [0.42, 0.7, 0.8, 0.9]) drawArc(radius, 0.025, '#2b303b');
  drawArc(0.56, 0.17, '#ffffff8c', 3.6, 4.45);
  drawGlow(-0.12, -0.14, 0.1, '#ffffff');

  const texture = new CanvasTexture(context.canvas);
  texture.colorSpace = SRGBColorSpace;
  return texture;
}

const GLASS = new MeshStandardMaterial({
  color: '#000000',
  emissive: '#ffffff',
  emissiveMap: createGlassTexture(),
  roughness: 0.08,
});

/** A lens facing +z, with its barrel sunk behind `position`. */
export function createLens(radius: number, position = ORIGIN): Group {
  const lens = createGroup(
    createCylinder(radius * 1.14, radius, RUBBER, [0, 0, -radius * 0.42]).rotateX(QUARTER_TURN),
    createRing(radius, radius * 0.075, GUNMETAL, [0, 0, radius * 0.11]).rotateX(QUARTER_TURN),
    setPose(new Mesh(new CircleGeometry(radius, 32), GLASS), [0, 0, radius * 0.12]),
  );
  return setPose(lens, position);
}
