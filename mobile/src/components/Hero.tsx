import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createStyles, useTheme } from '../theme/ThemeContext';
import { radius, space } from '../theme/tokens';
import { HeroGradient } from './HeroGradient';

const RANGE_RING_RADII = [56, 104, 152];

/** The gradient card at the top of a hub. Text inside it uses the `onHero` colours. */
export function Hero({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  return (
    <View style={useStyles().hero}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%">
          <HeroGradient width="100%" height="100%" />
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
