import type { Model } from '@hoverbook/core/catalog/model';
import { localizeResource } from '@hoverbook/core/common/language';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Picture } from '../../../components/Picture';
import { Text } from '../../../components/Text';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { formatReleaseDate } from '../../../i18n/formatModel';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { MODEL_PICTURE_RATIO, thumbnailWidth } from '../../../theme/catalogTokens';
import { space } from '../../../theme/tokens';
import { RetailPrice } from '../RetailPrice';

export function ReleaseCard({ model }: { model: Model }) {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const navigation = useAppNavigation();
  const [imageUrl = ''] = model.images;
  return (
    <Card flush onPress={() => navigation.navigate('Model', { id: model.id })} style={styles.card}>
      <Picture url={imageUrl} thumbnail style={styles.picture} />
      <Column gap="xxs" padding="md">
        <Text bold>{localizeResource(model, language).name}</Text>
        <Row align="baseline" justify="space-between" wrap>
          <RetailPrice model={model} variant="body" />
          {model.releaseDate !== null && (
            <Text variant="caption" color="hint">
              {formatReleaseDate(model.releaseDate, language)}
            </Text>
          )}
        </Row>
      </Column>
      {model.isNew && (
        <View style={styles.badge}>
          <Badge label={t('newBadge')} tone="red" />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { width: thumbnailWidth.card },
  picture: { width: '100%', aspectRatio: MODEL_PICTURE_RATIO },
  badge: { position: 'absolute', top: space.sm, left: space.sm },
});
