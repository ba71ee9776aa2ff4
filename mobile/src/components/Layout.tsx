import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';
import { space, type SpaceName } from '../theme/tokens';

export interface LayoutProps extends ViewProps {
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
        gap && { gap: space[gap] },
        padding && { padding: space[padding] },
        align && { alignItems: align },
        justify && { justifyContent: justify },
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

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  flex: { flex: 1 },
});
