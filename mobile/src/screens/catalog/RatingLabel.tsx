import type { Model } from '@hoverbook/core/catalog/model';
import Star from 'lucide-react-native/icons/star';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';

export function RatingLabel({ model }: { model: Model }) {
  if (model.ratingCount === 0) return null;
  return (
    <Row gap="xxs">
      <Icon icon={Star} size="xs" color="rating" filled />
      <Text variant="caption" color="secondary" bold>
        {model.ratingAvg.toFixed(1)}
      </Text>
    </Row>
  );
}
