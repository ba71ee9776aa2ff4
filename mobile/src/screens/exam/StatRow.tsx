import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/themes';

interface Stat {
  label: string;
  value: string | number;
  color?: ColorName;
}

export function StatRow({ stats }: { stats: Stat[] }) {
  return (
    <Row gap="sm" align="flex-start" justify="space-around" wrap>
      {stats.map(({ label, value, color }) => (
        <Column key={label} accessible>
          <Text variant="title" color={color} align="center">
            {value}
          </Text>
          <Text variant="caption" color="hint" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
