import { STAR_VALUES } from '@hoverbook/core/catalog/rating';
import Star from 'lucide-react-native/icons/star';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { modelStrings } from '../../../i18n/modelStrings';
import { useStrings } from '../../../i18n/strings';

export function Stars({ count }: { count: number }) {
  const t = useStrings(modelStrings);
  return (
    <Row accessible role="img" aria-label={t('stars', { count })} gap="xxs">
      {STAR_VALUES.map(value => (
        <Icon
          key={value}
          icon={Star}
          size="xs"
          color={value <= count ? 'rating' : 'outline'}
          filled={value <= count}
        />
      ))}
    </Row>
  );
}
