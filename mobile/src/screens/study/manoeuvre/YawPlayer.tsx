import { toRadians } from '@hoverbook/core/common/angles';
import { type LicenceCategory, splitCategory } from '@hoverbook/core/exam/categories';
import type { FlightState } from '@hoverbook/core/exam/manoeuvres/manoeuvre';
import { createYaw, YAW_DIRECTIONS, type YawDirection } from '@hoverbook/core/exam/manoeuvres/yaw';
import { memo, useMemo, useState } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { ASSISTED_YAW_CAPTIONS, WIND_YAW_CAPTIONS } from '../../../i18n/manoeuvreCaptions';
import { manoeuvreStrings } from '../../../i18n/manoeuvreStrings';
import { useStrings } from '../../../i18n/strings';
import { useTheme } from '../../../theme/ThemeContext';
import { AircraftGlyph } from './AircraftGlyph';
import { BAND_OPACITY, FieldLabel } from './FlyingField';
import { ManoeuvrePlayer } from './ManoeuvrePlayer';
import { getPolarPoint } from './svgGeometry';

const TOLERANCE_RADIUS = 70;
const DIAL_RADIUS = 86;
const GLYPH_SCALE = 1.7;
const TICK_STEP_DEGREES = 15;

const TICKS_PATH = Array.from({ length: 360 / TICK_STEP_DEGREES }, (_, index) => {
  const degrees = index * TICK_STEP_DEGREES;
  const tickLength = degrees % 90 === 0 ? 10 : 4;
  const outer = getPolarPoint(DIAL_RADIUS, degrees);
  const inner = getPolarPoint(DIAL_RADIUS - tickLength, degrees);
  return `M${outer.x.toFixed(2)} ${outer.y.toFixed(2)}L${inner.x.toFixed(2)} ${inner.y.toFixed(2)}`;
}).join('');

const WIND_ARROWS_PATH = [-12, 0, 12].map(y => `M-144 ${y}h34m-5 -4l5 4l-5 4`).join('');

/** A full circle that starts at the top. */
function createDialPath(direction: YawDirection): string {
  const arc = `A${DIAL_RADIUS} ${DIAL_RADIUS} 0 0 ${direction === 'clockwise' ? 1 : 0}`;
  return `M0 ${-DIAL_RADIUS}${arc} 0 ${DIAL_RADIUS}${arc} 0 ${-DIAL_RADIUS}`;
}

const Course = memo(function Course({ hasWind }: { hasWind: boolean }) {
  const t = useStrings(manoeuvreStrings);
  const { colors } = useTheme();
  return (
    <G>
      <Circle r={TOLERANCE_RADIUS} fill={colors.onHero} fillOpacity={BAND_OPACITY} />
      <G fill="none" stroke={colors.onHero} strokeOpacity={0.7} strokeLinecap="round">
        <Path d={TICKS_PATH} />
        {hasWind && <Path d={WIND_ARROWS_PATH} strokeWidth={1.5} />}
      </G>
      {hasWind && (
        <FieldLabel x={-127} y={32} textAnchor="middle">
          {t('wind')}
        </FieldLabel>
      )}
    </G>
  );
});

export function YawPlayer({ category }: { category: LicenceCategory }) {
  const t = useStrings(manoeuvreStrings);
  const { colors } = useTheme();
  const [direction, setDirection] = useState<YawDirection>('clockwise');
  const { aircraft, level } = splitCategory(category);
  const hasWindCorrection = level !== 'vlos';
  const manoeuvre = useMemo(
    () => createYaw({ direction, hasWindCorrection }),
    [direction, hasWindCorrection],
  );

  function renderScene({ headingDegrees, turnedDegrees }: FlightState) {
    return (
      <>
        <Course hasWind={hasWindCorrection} />
        <Path
          d={createDialPath(direction)}
          fill="none"
          stroke={colors.heroHighlight}
          strokeWidth={2.5}
          strokeDasharray={[toRadians(turnedDegrees) * DIAL_RADIUS, 2 * Math.PI * DIAL_RADIUS]}
        />
        <G transform={`rotate(${headingDegrees})`}>
          <Path
            d={`M0 -42V${-DIAL_RADIUS}`}
            stroke={colors.heroHighlight}
            strokeDasharray={[3, 3]}
          />
          <Circle cy={-DIAL_RADIUS} r={4.5} fill={colors.heroHighlight} />
          <G transform={`scale(${GLYPH_SCALE})`}>
            <AircraftGlyph aircraft={aircraft} />
          </G>
        </G>
      </>
    );
  }

  return (
    <ManoeuvrePlayer
      manoeuvre={manoeuvre}
      captions={hasWindCorrection ? WIND_YAW_CAPTIONS : ASSISTED_YAW_CAPTIONS}
      renderScene={renderScene}
    >
      <SegmentedControl<YawDirection>
        options={YAW_DIRECTIONS.map(value => ({ value, label: t(value) }))}
        value={direction}
        onChange={setDirection}
      />
    </ManoeuvrePlayer>
  );
}
