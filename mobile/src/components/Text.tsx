import { memo } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { createStyleLookup } from '../theme/createStyleLookup';
import { useTheme } from '../theme/ThemeContext';
import type { ColorName, ToneName } from '../theme/themes';
import { fontFamily, maxFontScale, type TextVariant, typography } from '../theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Overrides `color` with the text colour of a tone. */
  tone?: ToneName;
  bold?: boolean;
  align?: 'center' | 'right';
  /** Takes the remaining width of a row. */
  flex?: boolean;
}

export const Text = memo(function Text(props: TextProps) {
  const { variant = 'body', color = 'text', tone, bold, align, flex, style, ...textProps } = props;
  const { colors, tones } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale.text}
      {...textProps}
      style={[
        styles.base,
        styles[variant],
        getColorStyle(tone ? tones[tone].text : colors[color]),
        bold && styles.bold,
        align && styles[align],
        flex && styles.flex,
        style,
      ]}
    />
  );
});

const getColorStyle = createStyleLookup((color: string) => ({ color }));

const styles = StyleSheet.create({
  ...typography,
  base: { flexShrink: 1, includeFontPadding: false },
  bold: { fontFamily: fontFamily.bold },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  flex: { flex: 1 },
});
