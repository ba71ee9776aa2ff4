import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components/Layout';
import { space } from '../../theme/tokens';

/** Controls that stay in view above a list. */
export function ListControls({ children }: PropsWithChildren) {
  return (
    <Column gap="xs" style={styles.controls}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
