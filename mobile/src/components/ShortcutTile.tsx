import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import type { ToneName } from '../theme/themes';
import { space } from '../theme/tokens';
import { Badge } from './Badge';
import { Card } from './Card';
import { TintedIcon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface ShortcutTileProps {
  icon: LucideIcon;
  tone: ToneName;
  title: string;
  subtitle?: string;
  /** Shown as a badge when above zero. */
  count?: number;
  onPress(): void;
}

export function ShortcutTile({
  icon,
  tone,
  title,
  subtitle,
  count = 0,
  onPress,
}: ShortcutTileProps) {
  const label = [title, count || null, subtitle].filter(Boolean).join(', ');
  return (
    <Card gap="sm" aria-label={label} onPress={onPress} style={styles.tile}>
      <Row align="flex-start" justify="space-between">
        <TintedIcon icon={icon} tone={tone} />
        {count > 0 && <Badge label={String(count)} tone={tone} />}
      </Row>
      <Column>
        <Text bold>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="hint">
            {subtitle}
          </Text>
        ) : null}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, padding: space.md + space.xxs } });
