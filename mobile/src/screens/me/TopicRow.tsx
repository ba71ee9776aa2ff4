import type { LucideIcon } from 'lucide-react-native';
import { TintedIcon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';

interface TopicRowProps {
  icon: LucideIcon;
  title: string;
  detail: string;
}

/** A titled paragraph, as a row for a `ListGroup`. */
export function TopicRow({ icon, title, detail }: TopicRowProps) {
  return (
    <Row gap="md" padding="lg" align="flex-start">
      <TintedIcon icon={icon} />
      <Column gap="xxs" flex>
        <Text bold>{title}</Text>
        <Text variant="footnote" color="secondary">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
