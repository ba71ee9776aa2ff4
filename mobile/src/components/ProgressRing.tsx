import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';

const RING_SIZES = {
  sm: { diameter: 44, strokeWidth: 4 },
  md: { diameter: 96, strokeWidth: 8 },
  lg: { diameter: 148, strokeWidth: 12 },
};

interface ProgressRingProps extends PropsWithChildren {
  /** From 0 to 1. */
  fraction: number;
  size?: keyof typeof RING_SIZES;
  color?: ColorName;
  trackColor?: ColorName;
}

/** Children are centred inside the ring. */
export function ProgressRing(props: ProgressRingProps) {
  const { fraction, size = 'md', color = 'accent', trackColor = 'border', children } = props;
  const { colors } = useTheme();
  const { diameter, strokeWidth } = RING_SIZES[size];
  const center = diameter / 2;
  const circle = { cx: center, cy: center, r: center - strokeWidth / 2, strokeWidth, fill: 'none' };
  const circumference = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
        <Svg width={diameter} height={diameter}>
          <Circle {...circle} stroke={colors[trackColor]} />
          {fraction > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[circumference * fraction, circumference]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  startAtTop: { transform: [{ rotate: '-90deg' }] },
});
