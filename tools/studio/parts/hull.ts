import {
  Group,
  LinearInterpolant,
  type Material,
  MathUtils,
  Mesh,
  type Object3D,
  QuadraticBezierCurve,
  Vector2,
  Vector3,
} from 'three';
import { LoftGeometry } from 'three/addons/geometries/LoftGeometry.js';
import { type Point, type Point2, setPose } from './primitives';

export type Section = [z: number, halfWidth: number, bottom: number, top: number];
export type Range = [start: number, end: number];

interface HullOptions {
  /** 0 gives sharp facets and 1 a fully rounded cross-section. */
  roundness?: number;
  /** The radius of the edge around each end. */
  endRadius?: number;
  ringCount?: number;
}

/** Half of the cross-section in a unit square, from the spine to the keel. */
const PROFILE_CORNERS: Point2[] = [
  [0, 1],
  [0.62, 0.97],
  [1, 0.7],
  [0.95, 0.22],
  [0.62, 0.01],
  [0, 0],
];
const EDGE_COUNT = PROFILE_CORNERS.length - 1;
const POINTS_PER_SIDE = 40;
const FILLET_SHARE = 0.375;
const SMOOTHING_SAMPLE_COUNT = 15;

function getCorner(index: number): Vector2 {
  const wrappedIndex = MathUtils.euclideanModulo(index + EDGE_COUNT, 2 * EDGE_COUNT) - EDGE_COUNT;
  const [x, y] = PROFILE_CORNERS[Math.abs(wrappedIndex)] ?? [0, 0];
  return new Vector2(x * Math.sign(wrappedIndex), y);
}

function getProfilePoint(profilePosition: number, roundness: number): Vector2 {
  const index = Math.round(profilePosition * EDGE_COUNT);
  const offset = profilePosition * EDGE_COUNT - index;
  const moveAlongEdge = (direction: number, fraction: number) =>
    getCorner(index).lerp(getCorner(index + direction), fraction);
  const filletSize = roundness * 0.48;
  if (Math.abs(offset) > FILLET_SHARE) {
    const fraction = MathUtils.mapLinear(Math.abs(offset), FILLET_SHARE, 0.5, filletSize, 0.5);
    return moveAlongEdge(Math.sign(offset), fraction);
  }
  const fillet = new QuadraticBezierCurve(
    moveAlongEdge(-1, filletSize),
    getCorner(index),
    moveAlongEdge(1, filletSize),
  );
  return fillet.getPoint(MathUtils.inverseLerp(-FILLET_SHARE, FILLET_SHARE, offset));
}

export function divideRange([start, end]: Range, stepCount: number): number[] {
  return Array.from({ length: stepCount + 1 }, (_, step) =>
    MathUtils.lerp(start, end, step / stepCount),
  );
}

/**
 * A sculpted body lofted along z. A surface point is addressed by `z` and `profilePosition`, which
 * is 0 at the top centre, ±0.2 at the edge of the top face, ±0.4 at the upper side and ±1 at the bottom.
 */
export class Hull {
  readonly group = new Group();
  private readonly interpolant: LinearInterpolant;
  private readonly zRange: Range;
  private readonly options: Required<HullOptions>;

  constructor(sections: Section[], material: Material, options: HullOptions = {}) {
    const zValues = sections.map(([z]) => z);
    const dimensions = sections.flatMap(section => section.slice(1));
    this.interpolant = new LinearInterpolant(
      new Float64Array(zValues),
      new Float64Array(dimensions),
      3,
    );
    this.zRange = [Math.min(...zValues), Math.max(...zValues)];
    this.options = { roundness: 0.55, endRadius: 0.035, ringCount: 72, ...options };

    // Cosine spacing puts more rings where the ends curve.
    const rings = divideRange([0, Math.PI], this.options.ringCount).map(angle => {
      const z = MathUtils.mapLinear(Math.cos(angle), 1, -1, ...this.zRange);
      return divideRange([1, -1], 2 * POINTS_PER_SIDE)
        .slice(1)
        .map(profilePosition => this.getPoint(z, profilePosition));
    });
    this.group.add(new Mesh(new LoftGeometry(rings, { capStart: true, capEnd: true }), material));
  }

  /** Covers part of the skin with another material. A higher `layer` lies over a lower one. */
  addPanel(
    zRange: Range,
    [startPosition, endPosition]: Range,
    material: Material,
    layer = 1,
  ): void {
    const ringCount = Math.ceil((zRange[1] - zRange[0]) * 70);
    const pointCount = Math.ceil((endPosition - startPosition) * POINTS_PER_SIDE * 1.5);
    const rows = divideRange(zRange, ringCount).map(z =>
      divideRange([endPosition, startPosition], pointCount).map(profilePosition =>
        this.getPoint(z, profilePosition).addScaledVector(
          this.getNormal(z, profilePosition),
          layer * 0.0012,
        ),
      ),
    );
    this.group.add(new Mesh(new LoftGeometry(rows, { closed: false }), material));
  }

  addPanelPair(
    zRange: Range,
    [startPosition, endPosition]: Range,
    material: Material,
    layer = 1,
  ): void {
    this.addPanel(zRange, [startPosition, endPosition], material, layer);
    this.addPanel(zRange, [-endPosition, -startPosition], material, layer);
  }

  addVents(zRange: Range, girthRange: Range, slotCount: number, material: Material): void {
    const slotWidth = (zRange[1] - zRange[0]) / slotCount / 2;
    for (const z of divideRange(zRange, slotCount - 1)) {
      this.addPanelPair([z, z + slotWidth], girthRange, material, 3);
    }
  }

  /** Puts `part` on the skin with its z axis pointing outward. */
  attachPart(part: Object3D, z: number, profilePosition: number): void {
    part.position.copy(this.getPoint(z, profilePosition));
    part.lookAt(this.getNormal(z, profilePosition).add(part.position));
    this.group.add(part);
  }

  getPoint(z: number, profilePosition: number): Vector3 {
    const [halfWidth, bottom, top] = this.getDimensions(z);
    const radius = Math.min(this.options.endRadius, halfWidth * 0.95, (top - bottom) * 0.475);
    const endDistance = Math.min(z - this.zRange[0], this.zRange[1] - z);
    const overlap = MathUtils.clamp(radius - endDistance, 0, radius);
    const inset = radius - Math.sqrt(radius ** 2 - overlap ** 2);
    const { x, y } = getProfilePoint(profilePosition, this.options.roundness);
    return new Vector3(x * (halfWidth - inset), MathUtils.lerp(bottom + inset, top - inset, y), z);
  }

  private getNormal(z: number, profilePosition: number): Vector3 {
    const step = 0.002;
    const along = this.getPoint(z + step, profilePosition).sub(
      this.getPoint(z - step, profilePosition),
    );
    const around = this.getPoint(z, profilePosition + step).sub(
      this.getPoint(z, profilePosition - step),
    );
    return along.cross(around).normalize();
  }

  /** A moving average of the sections, which turns each crease between them into a fillet. */
  private getDimensions(z: number): [halfWidth: number, bottom: number, top: number] {
    const [start, end] = this.zRange;
    const halfWindow = Math.min((end - start) * 0.07 * this.options.roundness, z - start, end - z);
    const sum = new Vector3();
    for (const sampleZ of divideRange(
      [z - halfWindow, z + halfWindow],
      SMOOTHING_SAMPLE_COUNT - 1,
    )) {
      sum.add(new Vector3().fromArray(this.interpolant.evaluate(sampleZ)));
    }
    return sum.divideScalar(SMOOTHING_SAMPLE_COUNT).toArray();
  }
}

/** A moulded arm or leg whose `[width, height]` shrinks by `taper` toward `end`. */
export function createStrut(
  start: Point,
  end: Point,
  [width, height]: Point2,
  taper: number,
  material: Material,
): Group {
  const length = new Vector3(...start).distanceTo(new Vector3(...end));
  const createSection = (z: number, scale: number): Section => [
    z,
    (width * scale) / 2,
    (-height * scale) / 2,
    (height * scale) / 2,
  ];
  const sections = [createSection(0, 1), createSection(length, taper)];
  const { group } = new Hull(sections, material, {
    roundness: 0.7,
    endRadius: 0.01,
    ringCount: 12,
  });
  setPose(group, start).lookAt(...end);
  return group;
}
