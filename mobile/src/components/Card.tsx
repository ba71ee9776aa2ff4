import { View, type ViewProps } from 'react-native';
import { createStyles } from '../theme/ThemeContext';
import { radius, size, space, type SpaceName } from '../theme/tokens';
import { Touchable } from './Touchable';

interface CardProps extends Pick<ViewProps, 'children' | 'style' | 'aria-label' | 'testID'> {
  gap?: SpaceName;
  /** No padding, and children are clipped to the corners: for pictures and rows. */
  flush?: boolean;
  onPress?(): void;
}

export function Card({ gap, flush, onPress, style, ...props }: CardProps) {
  const styles = useStyles();
  const cardStyle = [styles.card, flush && styles.flush, gap && { gap: space[gap] }, style];
  if (!onPress) return <View {...props} style={cardStyle} />;
  return <Touchable {...props} onPress={() => onPress()} style={cardStyle} />;
}

const useStyles = createStyles(({ colors, shadows }) => ({
  card: {
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  flush: { padding: 0, overflow: 'hidden' },
}));
