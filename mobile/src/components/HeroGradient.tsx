import { useId } from 'react';
import { Defs, LinearGradient, Rect, type RectProps, Stop } from 'react-native-svg';
import { useTheme } from '../theme/ThemeContext';

/** An SVG rectangle filled with the hero's gradient. */
export function HeroGradient(bounds: Pick<RectProps, 'x' | 'y' | 'width' | 'height'>) {
  const { colors } = useTheme();
  const gradientId = useId();
  return (
    <>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={colors.heroStart} />
          <Stop offset="1" stopColor={colors.heroEnd} />
        </LinearGradient>
      </Defs>
      <Rect {...bounds} fill={`url(#${gradientId})`} />
    </>
  );
}
