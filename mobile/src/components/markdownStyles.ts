import type { TextStyle } from 'react-native';
import type { Theme } from '../theme/themes';
import { fontFamily, radius, size, space, typography } from '../theme/tokens';

/** Plain objects, keyed by the node names of react-native-markdown-display. */
export function createMarkdownStyles({ colors }: Theme): Record<string, TextStyle> {
  const headingMargins = { marginTop: space.lg, marginBottom: space.xs };
  const code = { backgroundColor: colors.well, borderWidth: 0 };
  const cell = { ...typography.footnote, padding: space.sm, paddingRight: space.xxs };
  return {
    body: { ...typography.body, lineHeight: typography.heading.lineHeight, color: colors.text },
    paragraph: { marginTop: space.xs, marginBottom: space.sm },
    textgroup: { flexShrink: 1 },
    heading1: { ...typography.title, ...headingMargins },
    heading2: { ...typography.heading, ...headingMargins },
    heading3: { ...typography.subheading, ...headingMargins },
    // The bold face is its own family; a font weight on top of it makes Android use the system font.
    strong: { fontFamily: fontFamily.bold, fontWeight: 'normal' },
    link: { color: colors.accent },
    hr: { backgroundColor: colors.border, marginVertical: space.md },
    blockquote: {
      marginLeft: 0,
      marginVertical: space.sm,
      paddingHorizontal: space.md,
      borderColor: colors.accent,
      backgroundColor: colors.accentTint,
    },
    list_item: { marginVertical: space.xxs },
    bullet_list_icon: { marginLeft: 0, marginRight: space.xs, color: colors.accent },
    ordered_list_icon: { marginLeft: 0, marginRight: space.sm, color: colors.accent },
    code_inline: { ...code, padding: 0 },
    code_block: code,
    fence: code,
    table: {
      marginVertical: space.sm,
      borderColor: colors.border,
      borderBottomWidth: 0,
      borderRadius: radius.sm,
      overflow: 'hidden',
    },
    thead: { backgroundColor: colors.well },
    tr: { borderColor: colors.border, borderBottomWidth: size.border },
    th: { ...cell, fontFamily: fontFamily.bold },
    td: cell,
  };
}
