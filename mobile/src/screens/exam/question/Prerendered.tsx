import { StyleSheet, View, type ViewProps } from 'react-native';

interface PrerenderedProps extends ViewProps {
  isShown: boolean;
}

/** Mounted before it is shown. Unlike `Activity`, showing it reruns no effect of its children. */
export function Prerendered({ isShown, style, ...props }: PrerenderedProps) {
  return <View {...props} aria-hidden={!isShown} style={[style, !isShown && styles.hidden]} />;
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
