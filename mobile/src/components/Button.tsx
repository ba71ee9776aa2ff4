import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';
import { maxFontScale, opacity, radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  tinted: 'accent',
  plain: 'accent',
  danger: 'onAccent',
  hero: 'heroStart',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  /** A 44-point pill instead of the 52-point bar. */
  compact?: boolean;
  disabled?: boolean;
  loading?: boolean;
  /** The button's share of a row's width. */
  flex?: number;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, compact, disabled, loading, flex } = props;
  const { colors } = useTheme();
  const styles = useStyles();
  const labelColor = LABEL_COLORS[variant];
  return (
    <Touchable
      onPress={() => onPress()}
      disabled={disabled || loading}
      aria-busy={loading}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        disabled && styles.disabled,
        flex !== undefined && { flex, paddingHorizontal: space.sm },
      ]}
    >
      {loading && <ActivityIndicator aria-hidden color={colors[labelColor]} />}
      {icon && !loading && <Icon icon={icon} color={labelColor} size={compact ? 'sm' : 'md'} />}
      <Text
        variant={compact ? 'footnote' : 'body'}
        color={labelColor}
        align="center"
        maxFontSizeMultiplier={flex === undefined ? maxFontScale.text : maxFontScale.label}
        bold
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: space.md,
    paddingVertical: space.xxs,
    borderRadius: radius.lg,
  },
  compact: { minHeight: size.touchTarget, paddingHorizontal: space.lg, borderRadius: radius.pill },
  disabled: { opacity: opacity.disabled },
  primary: { backgroundColor: colors.accent },
  secondary: {
    backgroundColor: colors.card,
    borderWidth: size.border,
    borderColor: colors.outline,
  },
  tinted: { backgroundColor: colors.accentTint },
  plain: {},
  danger: { backgroundColor: colors.danger },
  hero: { backgroundColor: colors.onHero },
}));
