import type { Group, Material } from 'three';
import {
  createCylinder,
  createGroup,
  createLathe,
  createRadialArray,
  createRod,
  type Point,
  type Point2,
  setPose,
} from './primitives';

/** A propeller duct with a flared lip and spokes to a motor mount, standing on `position`. */
export function createDuct(
  radius: number,
  height: number,
  material: Material,
  position: Point,
): Group {
  const wall = radius * 0.05;
  const top = 0.07 + height / 2;
  const bottom = top - height;
  const profile: Point2[] = [
    [radius, bottom],
    [radius + wall, bottom],
    [radius + wall * 1.2, bottom + height * 0.15],
    [radius + wall * 1.3, top - height * 0.35],
    [radius + wall * 2.2, top - height * 0.14],
    [radius + wall * 2, top],
    [radius + wall, top],
    [radius + wall * 0.2, top - height * 0.2],
    [radius, top - height * 0.5],
    [radius, bottom],
  ];
  const duct = createGroup(
    createLathe(profile, material),
    createCylinder(radius * 0.2, 0.03, material, [0, -0.012, 0]),
    createRadialArray(
      4,
      createRod(
        [0, -0.016, 0],
        [radius * 0.72, bottom + 0.01, radius * 0.72],
        wall * 0.8,
        material,
      ),
    ),
  );
  return setPose(duct, position);
}
