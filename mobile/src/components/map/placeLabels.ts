import type { Language, LocalizedText } from '@hoverbook/core/common/language';
import {
  createProjection,
  getVisibleBox,
  type Size,
  type Viewport,
} from '@hoverbook/core/geo/camera';
import { type Coordinate, isInsideBox } from '@hoverbook/core/geo/coordinate';
import { findNearest } from '@hoverbook/core/geo/distance';
import type { Point } from '@hoverbook/core/geo/mercator';
import { CITIES } from '@hoverbook/core/geo/regions';
import type { LabelRow } from '@hoverbook/core/geo/tile-set';
import labelData from '../../../assets/map/labels.json';
import { mapStrings } from '../../i18n/mapStrings';
import { space, type TextVariant, typography } from '../../theme/tokens';

interface PlaceLabel {
  name: LocalizedText;
  center: Coordinate;
  variant: TextVariant;
  isCity: boolean;
  minZoom: number;
}

/** `x` and `y` are the rectangle's center. */
export type Rectangle = Point & Size;

/** `lineOffset` is how many lines the text sits below its coordinate: -1, 0 or 1. */
export type PositionedLabel = PlaceLabel & Size & { lineOffset: number };

function createCityLabels(isCapital: boolean, minZoom: number): PlaceLabel[] {
  return CITIES.filter(city => city.code.endsWith('0100') === isCapital).map(
    ({ name, center }) => ({ name, center, variant: 'footnote', isCity: true, minZoom }),
  );
}

function createLocalLabels(rows: LabelRow[], minZoom: number): PlaceLabel[] {
  return rows.map(([zh, en, lat, lng]) => ({
    name: { zh, en },
    center: { lat, lng },
    variant: 'caption',
    isCity: false,
    minZoom,
  }));
}

/** In order of priority. */
const LABELS = [
  ...createCityLabels(true, 0),
  ...createCityLabels(false, 5.5),
  ...createLocalLabels(labelData.counties as LabelRow[], 7.5),
  ...createLocalLabels(labelData.towns as LabelRow[], 8.5),
];

// A generous average for Latin letters; a Chinese character is one em wide.
const CHARACTER_WIDTH_EM = { zh: 1, en: 0.66 };

const LINE_OFFSETS = [0, 1, -1];

export function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    Math.abs(first.x - second.x) < (first.width + second.width) / 2 &&
    Math.abs(first.y - second.y) < (first.height + second.height) / 2
  );
}

/** The place names in `viewport` that fit without covering each other or any of `obstacles`. */
export function layOutLabels(viewport: Viewport, language: Language, obstacles: Rectangle[]) {
  const box = getVisibleBox(viewport);
  const { getPoint } = createProjection(viewport);
  const occupied = [...obstacles];
  const positionedLabels: PositionedLabel[] = [];
  for (const label of LABELS) {
    if (viewport.zoom < label.minZoom || !isInsideBox(label.center, box)) continue;
    const { fontSize, lineHeight: height } = typography[label.variant];
    const width = label.name[language].length * fontSize * CHARACTER_WIDTH_EM[language] + space.sm;
    const { x, y } = getPoint(label.center);
    const lineOffset = LINE_OFFSETS.find(offset =>
      occupied.every(other => !areOverlapping(other, { x, y: y + offset * height, width, height })),
    );
    if (lineOffset === undefined) continue;
    // The extra size keeps the next label at a distance.
    occupied.push({ x, y: y + lineOffset * height, width: width + space.sm, height: 2 * height });
    positionedLabels.push({ ...label, width, height, lineOffset });
  }
  return positionedLabels;
}

/** "Near Nanshan", after the nearest city, county or town. */
export function describeCoordinate(coordinate: Coordinate, language: Language): string {
  const { name } = findNearest(LABELS, coordinate);
  return mapStrings[language]('nearPlace', { name: name[language] });
}
