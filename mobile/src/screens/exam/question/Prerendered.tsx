import { View, type ViewProps, type ViewStyle } from 'react-native';

const HIDDEN_STYLE: ViewStyle = { opacity: 0, pointerEvents: 'none' };

interface PrerenderedProps extends Pick<ViewProps, 'children' | 'style'> {
  isShown: boolean;
}

/** Mounted and laid out before it is shown. `display: 'none'` would leave the layout to the tap. */
export function Prerendered({ isShown, style, children }: PrerenderedProps) {
  return (
    <View
      testID="prerendered"
      aria-hidden={!isShown}
      // Flattening this view when it is shown would reparent its native children.
      collapsable={false}
      style={[style, !isShown && HIDDEN_STYLE]}
    >
      {children}
    </View>
  );
}
