import { View } from 'react-native';
import { createStyles, useTheme } from '../theme/ThemeContext';
import type { ColorName } from '../theme/themes';
import { radius, size } from '../theme/tokens';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

/** Decorative: the figure that it shows must also be given as text. */
export function ProgressBar({ fraction, color = 'accent' }: ProgressBarProps) {
  const styles = useStyles();
  const backgroundColor = useTheme().colors[color];
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${fraction * 100}%`, backgroundColor }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: { borderRadius: radius.pill, overflow: 'hidden', backgroundColor: colors.border },
  fill: { height: size.progressBar, borderRadius: radius.pill },
}));
