import type { Model } from '@hoverbook/core/catalog/model';
import { formatRetailPrice } from '@hoverbook/core/catalog/prices';
import { Text } from '../../components/Text';
import { useLanguage } from '../../i18n/strings';
import type { TextVariant } from '../../theme/tokens';

/** The amount is set in `variant`; a qualifier such as "about" is set smaller. */
export function RetailPrice({ model, variant }: { model: Model; variant: TextVariant }) {
  const [qualifier, amount] = formatRetailPrice(model, useLanguage()).split('¥');
  return (
    <Text variant={variant} color="danger" bold>
      <Text variant="footnote" color={amount ? 'danger' : 'secondary'} bold={!amount}>
        {qualifier}
      </Text>
      {amount && `¥${amount}`}
    </Text>
  );
}
