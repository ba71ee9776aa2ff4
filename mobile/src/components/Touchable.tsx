import { Pressable, type PressableProps, StyleSheet, type ViewProps } from 'react-native';
import { opacity } from '../theme/tokens';

type TouchableProps = Omit<PressableProps, 'style'> & Pick<ViewProps, 'style'>;

/** The base of everything that can be tapped: a button role and a visible pressed state. */
export function Touchable({ style, ...props }: TouchableProps) {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: opacity.pressed } });
