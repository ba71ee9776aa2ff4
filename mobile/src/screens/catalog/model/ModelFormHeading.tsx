import type { Model } from '@hoverbook/core/catalog/model';
import { localizeResource } from '@hoverbook/core/common/language';
import { ModelThumbnail } from '../../../components/catalog/ModelThumbnail';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useLanguage } from '../../../i18n/strings';
import { RetailPrice } from '../RetailPrice';

export function ModelFormHeading({ model }: { model: Model }) {
  const { name } = localizeResource(model, useLanguage());
  return (
    <Row gap="md">
      <ModelThumbnail model={model} size="md" />
      <Column flex>
        <Text variant="subheading">{name}</Text>
        <RetailPrice model={model} variant="body" />
      </Column>
    </Row>
  );
}
