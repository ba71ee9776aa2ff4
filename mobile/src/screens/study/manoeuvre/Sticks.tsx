import {
  type Channel,
  type Controls,
  STICK_LAYOUTS,
  STICK_MODES,
} from '@hoverbook/core/exam/manoeuvres/sticks';
import { memo } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Column, Row } from '../../../components/Layout';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { manoeuvreStrings } from '../../../i18n/manoeuvreStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { updatePreferences } from '../../../store/preferencesSlice';
import { useTheme } from '../../../theme/ThemeContext';

const DIAMETER = 84;
const RADIUS = DIAMETER / 2;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${DIAMETER} ${DIAMETER}`;
const KNOB_RADIUS = 10;
const TRAVEL = 36;
const AXES_PATH = `M${-TRAVEL} 0H${TRAVEL}M0 ${-TRAVEL}V${TRAVEL}`;
/** Smaller deflections are labelled as centred. */
const DEADBAND = 0.05;

function getDirection(deflection: number) {
  if (Math.abs(deflection) < DEADBAND) return 'Neutral';
  return deflection > 0 ? 'Positive' : 'Negative';
}

function Stick({ side, controls }: { side: 'left' | 'right'; controls: Controls }) {
  const t = useStrings(manoeuvreStrings);
  const { colors } = useTheme();
  const stickMode = useAppSelector(state => state.preferences.stickMode);
  const { horizontal, vertical } = STICK_LAYOUTS[stickMode][side];
  const x = controls[horizontal] * TRAVEL;
  const y = -controls[vertical] * TRAVEL;
  const describeChannel = (channel: Channel) => t(`${channel}${getDirection(controls[channel])}`);
  const label = t(`${side}Stick`, {
    vertical: describeChannel(vertical),
    horizontal: describeChannel(horizontal),
  });
  return (
    <Column accessible role="img" aria-label={label} align="center" gap="xs" flex>
      <Svg width={DIAMETER} height={DIAMETER} viewBox={VIEW_BOX}>
        <Circle r={RADIUS - 1} fill={colors.well} stroke={colors.border} />
        <Path d={AXES_PATH} stroke={colors.outline} strokeDasharray={[2, 3]} />
        <Line x2={x} y2={y} stroke={colors.outline} strokeWidth={7} strokeLinecap="round" />
        <Circle
          cx={x}
          cy={y}
          r={KNOB_RADIUS}
          fill={colors.accent}
          stroke={colors.card}
          strokeWidth={2}
        />
      </Svg>
      <Column>
        {[vertical, horizontal].map(channel => {
          const isDeflected = getDirection(controls[channel]) !== 'Neutral';
          return (
            <Text
              key={channel}
              variant="caption"
              color={isDeflected ? 'accent' : 'hint'}
              bold={isDeflected}
              align="center"
            >
              {describeChannel(channel)}
            </Text>
          );
        })}
      </Column>
    </Column>
  );
}

export function Sticks({ controls }: { controls: Controls }) {
  return (
    <Row align="flex-start">
      <Stick side="left" controls={controls} />
      <Stick side="right" controls={controls} />
    </Row>
  );
}

export const StickModeControl = memo(function StickModeControl() {
  const t = useStrings(manoeuvreStrings);
  const dispatch = useAppDispatch();
  const stickMode = useAppSelector(state => state.preferences.stickMode);
  return (
    <>
      <SegmentedControl
        options={STICK_MODES.map(value => ({ value, label: t(value) }))}
        value={stickMode}
        onChange={value => dispatch(updatePreferences({ stickMode: value }))}
      />
      <Text variant="caption" color="hint" align="center">
        {t('stickNote')}
      </Text>
    </>
  );
});
