import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { createStyleLookup } from '../theme/createStyleLookup';
import { space, type SpaceName } from '../theme/tokens';

interface LayoutProps extends ViewProps {
  gap?: SpaceName;
  padding?: SpaceName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Takes the remaining space of the parent. */
  flex?: boolean;
}

export function Column({ gap, padding, align, justify, wrap, flex, style, ...props }: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        gap && getGapStyle(gap),
        padding && getPaddingStyle(padding),
        align && getAlignStyle(align),
        justify && getJustifyStyle(justify),
        wrap && styles.wrap,
        flex && styles.flex,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', style, ...props }: LayoutProps) {
  return <Column {...props} align={align} style={[styles.row, style]} />;
}

const getGapStyle = createStyleLookup((name: SpaceName) => ({ gap: space[name] }));
const getPaddingStyle = createStyleLookup((name: SpaceName) => ({ padding: space[name] }));
const getAlignStyle = createStyleLookup((alignItems: LayoutProps['align']) => ({ alignItems }));
const getJustifyStyle = createStyleLookup((justifyContent: LayoutProps['justify']) => ({
  justifyContent,
}));

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  flex: { flex: 1 },
});
