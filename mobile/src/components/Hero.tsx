import { type PropsWithChildren, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyles, useTheme } from '../theme/ThemeContext';
import { radius, space } from '../theme/tokens';

const RANGE_RING_RADII = [56, 104, 152];

/** The gradient card at the top of a hub. Text inside it uses the `onHero` colours. */
export function Hero({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <View style={useStyles().hero}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
              <Stop offset="0" stopColor={colors.heroStart} />
              <Stop offset="1" stopColor={colors.heroEnd} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
          {RANGE_RING_RADII.map(ringRadius => (
            <Circle
              key={ringRadius}
              cx="100%"
              r={ringRadius}
              fill="none"
              stroke={colors.onHero}
              strokeOpacity={0.08}
            />
          ))}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  hero: {
    gap: space.lg,
    padding: space.xl,
    borderRadius: radius.hero,
    overflow: 'hidden',
    backgroundColor: colors.heroEnd,
  },
}));
