import {
  CatmullRomCurve3,
  CylinderGeometry,
  ExtrudeGeometry,
  Group,
  LatheGeometry,
  type Material,
  Mesh,
  type Object3D,
  Shape,
  SphereGeometry,
  TorusGeometry,
  TubeGeometry,
  Vector2,
  Vector3,
} from 'three';
import { RoundedBoxGeometry } from 'three/addons/geometries/RoundedBoxGeometry.js';

/** x runs across the aircraft, y up and z toward the nose. */
export type Point = [x: number, y: number, z: number];
export type Point2 = [number, number];

export const ORIGIN: Point = [0, 0, 0];
export const QUARTER_TURN = Math.PI / 2;
export const FULL_TURN = Math.PI * 2;

export function setPose<Part extends Object3D>(part: Part, position: Point, rotation = ORIGIN) {
  part.position.set(...position);
  part.rotation.set(...rotation);
  return part;
}

export function createGroup(...parts: Object3D[]): Group {
  const group = new Group();
  for (const part of parts) group.add(part);
  return group;
}

/** Builds a part on each side of the aircraft; `side` is the sign of x. */
export function createPair(createPart: (side: number) => Object3D): Group {
  return createGroup(createPart(-1), createPart(1));
}

export function createSeries(count: number, createPart: (index: number) => Object3D): Group {
  return createGroup(...Array.from({ length: count }, (_, index) => createPart(index)));
}

/** Repeats a part at equal angles around the y axis. */
export function createRadialArray(count: number, part: Object3D): Group {
  return createSeries(count, index =>
    createGroup(part.clone()).rotateY((index / count) * FULL_TURN),
  );
}

export function createBox(size: Point, radius: number, material: Material, position = ORIGIN) {
  return setPose(new Mesh(new RoundedBoxGeometry(...size, 3, radius), material), position);
}

export function createSphere(radius: number, material: Material, position = ORIGIN) {
  return setPose(new Mesh(new SphereGeometry(radius, 32, 20), material), position);
}

/** Revolves `[radius, y]` points, listed from the bottom up, around the y axis. */
export function createLathe(profile: Point2[], material: Material, position = ORIGIN) {
  const points = profile.map(point => new Vector2(...point));
  return setPose(new Mesh(new LatheGeometry(points, 48), material), position);
}

/** An upright cylinder with bevelled rims. */
export function createCylinder(
  radius: number,
  height: number,
  material: Material,
  position = ORIGIN,
) {
  const bevel = Math.min(radius, height) * 0.16;
  const top = height / 2;
  const upperHalf: Point2[] = [
    [radius, top - bevel * 1.2],
    [radius, top - bevel],
    [radius - bevel, top],
    [radius - bevel * 1.2, top],
    [0, top],
  ];
  const lowerHalf = upperHalf.map(([x, y]): Point2 => [x, -y]).reverse();
  return createLathe([...lowerHalf, ...upperHalf], material, position);
}

/** A horizontal torus. */
export function createRing(
  radius: number,
  tubeRadius: number,
  material: Material,
  position = ORIGIN,
) {
  const geometry = new TorusGeometry(radius, tubeRadius, 8, 64).rotateX(QUARTER_TURN);
  return setPose(new Mesh(geometry, material), position);
}

export function interpolatePoint(start: Point, end: Point, fraction: number): Point {
  return new Vector3(...start).lerp(new Vector3(...end), fraction).toArray();
}

export function createRod(start: Point, end: Point, radius: number, material: Material) {
  const length = new Vector3(...start).distanceTo(new Vector3(...end));
  const geometry = new CylinderGeometry(radius, radius, length, 18).rotateX(QUARTER_TURN);
  const rod = setPose(new Mesh(geometry, material), interpolatePoint(start, end, 0.5));
  rod.lookAt(...end);
  return rod;
}

/** A tube with straight runs between `corners` and a bend at each inner corner. */
export function createBentTube(corners: Point[], radius: number, material: Material) {
  const points = corners.flatMap((corner, index) => {
    const previous = corners[index - 1];
    const next = corners[index + 1];
    if (!previous || !next) return [corner];
    return [
      interpolatePoint(corner, previous, 0.3),
      interpolatePoint(corner, previous, 0.14),
      interpolatePoint(corner, next, 0.14),
      interpolatePoint(corner, next, 0.3),
    ];
  });
  const curve = new CatmullRomCurve3(points.map(point => new Vector3(...point)));
  return new Mesh(new TubeGeometry(curve, 72, radius, 12), material);
}

export function createRoundedRectangle([width, height]: Point2, radius: number): Shape {
  const x = width / 2 - radius;
  const y = height / 2 - radius;
  return new Shape()
    .absarc(x, y, radius, 0, QUARTER_TURN)
    .absarc(-x, y, radius, QUARTER_TURN, Math.PI)
    .absarc(-x, -y, radius, Math.PI, 3 * QUARTER_TURN)
    .absarc(x, -y, radius, 3 * QUARTER_TURN, FULL_TURN);
}

/** Extrudes `shape` along z, centred on `position`, with bevelled edges. */
export function createExtrusion(
  shape: Shape,
  depth: number,
  material: Material,
  position = ORIGIN,
) {
  const bevel = Math.min(depth * 0.2, 0.008);
  const geometry = new ExtrudeGeometry(shape, {
    depth: depth - 2 * bevel,
    bevelSize: bevel,
    bevelThickness: bevel,
  });
  return setPose(new Mesh(geometry.translate(0, 0, bevel - depth / 2), material), position);
}

/** A horizontal plate whose outline is `shape`, with the shape's y along z. */
export function createPlate(
  shape: Shape,
  thickness: number,
  material: Material,
  position = ORIGIN,
) {
  const plate = createExtrusion(shape, thickness, material, position);
  plate.geometry.rotateX(QUARTER_TURN);
  return plate;
}
