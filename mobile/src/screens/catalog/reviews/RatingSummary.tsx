import type { Model } from '@hoverbook/core/catalog/model';
import { StyleSheet } from 'react-native';
import { Column, Row } from '../../../components/Layout';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { modelStrings } from '../../../i18n/modelStrings';
import { useStrings } from '../../../i18n/strings';
import { space } from '../../../theme/tokens';
import { Stars } from './Stars';

export function RatingSummary({ model }: { model: Model }) {
  const t = useStrings(modelStrings);
  const distribution = model.starCounts
    .map((count, index) => ({ stars: index + 1, count }))
    .reverse();
  return (
    <Row gap="xl" padding="lg">
      <Column gap="xxs" align="center">
        <Text variant="display">{model.ratingAvg.toFixed(1)}</Text>
        <Stars count={Math.round(model.ratingAvg)} />
        <Text variant="caption" color="hint">
          {t('reviewCount', { count: model.ratingCount })}
        </Text>
      </Column>
      <Column flex>
        {distribution.map(({ stars, count }) => (
          <Row
            key={stars}
            accessible
            role="img"
            aria-label={`${t('stars', { count: stars })}: ${t('reviewCount', { count })}`}
            gap="sm"
          >
            <Text variant="caption" color="secondary">
              {stars}
            </Text>
            <Column flex>
              <ProgressBar fraction={count / model.ratingCount} color="rating" />
            </Column>
            <Text variant="caption" color="hint" align="right" style={styles.count}>
              {count}
            </Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ count: { minWidth: space.xl } });
