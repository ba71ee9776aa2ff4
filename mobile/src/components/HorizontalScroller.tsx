import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/tokens';

/** One line of chips or cards that scrolls sideways, through the screen's gutters. */
export function HorizontalScroller({ children }: PropsWithChildren) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg },
});
