import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName, ToneName } from '../theme/themes';
import { iconSize, radius } from '../theme/tokens';

const STROKE_WIDTH = 1.9;
const TILE_SCALE = 1.8;

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSize;
  color?: ColorName;
  tone?: ToneName;
  filled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible label. */
export const Icon = memo(function Icon({
  icon: Glyph,
  size = 'md',
  color = 'text',
  tone,
  filled,
}: IconProps) {
  const { colors, tones } = useTheme();
  const strokeColor = tone ? tones[tone].text : colors[color];
  return (
    <View aria-hidden>
      <Glyph
        size={iconSize[size]}
        color={strokeColor}
        fill={filled ? strokeColor : 'none'}
        strokeWidth={STROKE_WIDTH}
      />
    </View>
  );
});

/** An icon on a tinted square. */
export function TintedIcon({ icon, tone = 'blue', size = 'md' }: Omit<IconProps, 'color'>) {
  const side = iconSize[size] * TILE_SCALE;
  const backgroundColor = useTheme().tones[tone].fill;
  const borderRadius = size === 'xl' ? radius.card : radius.md;
  return (
    <View style={[styles.tile, { width: side, height: side, borderRadius, backgroundColor }]}>
      <Icon icon={icon} tone={tone} size={size} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
