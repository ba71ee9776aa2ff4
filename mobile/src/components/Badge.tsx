import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import type { ToneName } from '../theme/themes';
import { radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  /** Orange is waiting, blue under way, green done, red refused, grey closed. */
  tone?: ToneName;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'blue', icon }: BadgeProps) {
  const { fill, border } = useTheme().tones[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: fill, borderColor: border }]}>
      {icon && <Icon icon={icon} tone={tone} size="sm" />}
      <Text variant="badge" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.pill,
    borderWidth: size.border,
  },
});
