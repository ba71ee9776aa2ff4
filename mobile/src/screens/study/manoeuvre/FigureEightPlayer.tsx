import { toRadians } from '@hoverbook/core/common/angles';
import { type LicenceCategory, splitCategory } from '@hoverbook/core/exam/categories';
import {
  CIRCLE_RADIUS_METRES,
  CONE_POSITIONS,
  createFigureEight,
  getTrackPosition,
  HEADING_TOLERANCE_DEGREES,
  TOTAL_DEGREES,
  type TravelDirection,
} from '@hoverbook/core/exam/manoeuvres/figure-eight';
import {
  type FlightState,
  HORIZONTAL_TOLERANCE_METRES,
  type Position,
} from '@hoverbook/core/exam/manoeuvres/manoeuvre';
import { memo, useMemo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { FIGURE_EIGHT_CAPTIONS } from '../../../i18n/manoeuvreCaptions';
import { manoeuvreStrings } from '../../../i18n/manoeuvreStrings';
import { useStrings } from '../../../i18n/strings';
import { useTheme } from '../../../theme/ThemeContext';
import { AircraftGlyph } from './AircraftGlyph';
import { BAND_OPACITY, FieldLabel } from './FlyingField';
import { ManoeuvrePlayer } from './ManoeuvrePlayer';
import { createSectorPath } from './svgGeometry';

const UNITS_PER_METRE = 10;
const RADIUS = CIRCLE_RADIUS_METRES * UNITS_PER_METRE;
const BAND_WIDTH = 2 * HORIZONTAL_TOLERANCE_METRES * UNITS_PER_METRE;
const SECTOR_RADIUS = 42;
const SECTOR_OPACITY = 0.4;
const TRACK_STEP_DEGREES = 4;

const convertToSvgPoint = ({ x, y }: Position) => ({
  x: x * UNITS_PER_METRE,
  y: -y * UNITS_PER_METRE,
});
const getArcLength = (degrees: number) => toRadians(degrees) * RADIUS;

function createTrackPath(direction: TravelDirection): string {
  const points = Array.from({ length: TOTAL_DEGREES / TRACK_STEP_DEGREES + 1 }, (_, index) =>
    convertToSvgPoint(getTrackPosition(index * TRACK_STEP_DEGREES, direction)),
  );
  return `M${points.map(({ x, y }) => `${x.toFixed(2)} ${y.toFixed(2)}`).join('L')}`;
}

interface CourseProps {
  trackPath: string;
  toleranceDegrees: number;
}

const Course = memo(function Course({ trackPath, toleranceDegrees }: CourseProps) {
  const t = useStrings(manoeuvreStrings);
  const { colors } = useTheme();
  return (
    <G>
      <G fill="none" stroke={colors.onHero}>
        <Path d={trackPath} strokeWidth={BAND_WIDTH} strokeOpacity={BAND_OPACITY} />
        <Path d={trackPath} strokeDasharray={[4, 4]} strokeOpacity={0.7} />
      </G>
      {CONE_POSITIONS.map(convertToSvgPoint).map(({ x, y }, index) => (
        <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.rating} stroke={colors.onHero} />
      ))}
      <FieldLabel
        x={RADIUS}
        y={4}
        textAnchor="middle"
      >{`Ø ${2 * CIRCLE_RADIUS_METRES} m`}</FieldLabel>

      <Path
        d={createSectorPath(12, toleranceDegrees)}
        transform="translate(140 -85)"
        fill={colors.heroHighlight}
        fillOpacity={SECTOR_OPACITY}
      />
      <FieldLabel x={129} y={-87} textAnchor="end">
        {t('headingLimit', { degrees: toleranceDegrees })}
      </FieldLabel>
    </G>
  );
});

export function FigureEightPlayer({ category }: { category: LicenceCategory }) {
  const { colors } = useTheme();
  const { aircraft, level } = splitCategory(category);
  const direction = level === 'instructor' ? 'backward' : 'forward';
  const toleranceDegrees = HEADING_TOLERANCE_DEGREES[direction];
  const manoeuvre = useMemo(() => createFigureEight(direction), [direction]);
  const trackPath = useMemo(() => createTrackPath(direction), [direction]);

  function renderScene({ position, headingDegrees, turnedDegrees }: FlightState) {
    const { x, y } = convertToSvgPoint(position);
    return (
      <>
        <Course trackPath={trackPath} toleranceDegrees={toleranceDegrees} />
        <Path
          d={trackPath}
          fill="none"
          stroke={colors.heroHighlight}
          strokeWidth={2.5}
          strokeDasharray={[getArcLength(turnedDegrees), getArcLength(TOTAL_DEGREES)]}
        />
        <G transform={`translate(${x} ${y}) rotate(${headingDegrees})`}>
          <Path
            d={createSectorPath(SECTOR_RADIUS, toleranceDegrees)}
            transform={`rotate(${direction === 'forward' ? 0 : 180})`}
            fill={colors.heroHighlight}
            fillOpacity={SECTOR_OPACITY}
          />
          <AircraftGlyph aircraft={aircraft} />
        </G>
      </>
    );
  }

  return (
    <ManoeuvrePlayer
      manoeuvre={manoeuvre}
      captions={FIGURE_EIGHT_CAPTIONS[direction]}
      renderScene={renderScene}
    />
  );
}
