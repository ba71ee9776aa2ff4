import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../theme/themes';
import { space } from '../theme/tokens';
import { Button } from './Button';
import { TintedIcon } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  /** Says what to do next. */
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, tone, title, message, action }: EmptyStateProps) {
  return (
    <Column gap="lg" align="center" style={styles.container}>
      <TintedIcon icon={icon} tone={tone} size="xl" />
      <Column gap="xs">
        <Text variant="subheading" align="center">
          {title}
        </Text>
        <Text variant="footnote" color="secondary" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} compact />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: space.xxl, paddingVertical: space.xxl * 2 },
});
