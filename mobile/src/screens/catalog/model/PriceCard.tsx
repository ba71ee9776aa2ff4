import type { PurchasePrice } from '@hoverbook/core/catalog/member-data';
import type { Model } from '@hoverbook/core/catalog/model';
import { formatPriceRange, formatRetailPrice, formatYuan } from '@hoverbook/core/catalog/prices';
import { MAX_PRICE_REPORT_AGE_DAYS } from '@hoverbook/core/catalog/purchase-prices';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Grid } from '../../../components/Grid';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../i18n/formatDates';
import { modelStrings } from '../../../i18n/modelStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { minColumnWidth, typography } from '../../../theme/tokens';
import { RetailPrice } from '../RetailPrice';

function PriceColumn({
  label,
  note,
  children,
}: PropsWithChildren<{ label: string; note: string }>) {
  return (
    <Column>
      <Text variant="footnote" color="secondary">
        {label}
      </Text>
      <Row style={styles.amount}>{children}</Row>
      <Text variant="caption" color="hint">
        {note}
      </Text>
    </Column>
  );
}

interface PriceCardProps {
  model: Model;
  ownPrice: PurchasePrice | null | undefined;
  onReportPrice(): void;
}

export function PriceCard({ model, ownPrice, onReportPrice }: PriceCardProps) {
  const t = useStrings(modelStrings);
  const language = useLanguage();
  const hasRetailPrice = model.retailPriceCny !== null;
  const median = model.purchasePriceMedianCny;
  const range = model.priceMinCny === model.priceMaxCny ? null : formatPriceRange(model, language);
  return (
    <Card gap="md">
      <Grid columnCount={hasRetailPrice ? 2 : 1} minColumnWidth={minColumnWidth.price}>
        <PriceColumn
          label={t('retailPrice')}
          note={t('priceAsOf', { date: formatDate(model.figuresAsOf, language) })}
        >
          {hasRetailPrice ? (
            <RetailPrice model={model} variant="title" />
          ) : (
            <Text variant="heading">{formatRetailPrice(model, language)}</Text>
          )}
        </PriceColumn>
        {hasRetailPrice && (
          <PriceColumn
            label={t('medianPaid')}
            note={t('reportCount', {
              count: model.purchasePriceCount,
              dayCount: MAX_PRICE_REPORT_AGE_DAYS,
            })}
          >
            {median === null ? (
              <Text variant="footnote" color="secondary" bold>
                {t('notEnoughReports')}
              </Text>
            ) : (
              <Text variant="title">{formatYuan(median)}</Text>
            )}
          </PriceColumn>
        )}{' '}
      </Grid>
      {range !== null && (
        <Text variant="footnote" color="secondary">
          {t('kitPrices', { range })}
        </Text>
      )}
      {hasRetailPrice && (
        <Button
          label={
            ownPrice ? t('editPrice', { price: formatYuan(ownPrice.priceCny) }) : t('reportPrice')
          }
          icon={Pencil}
          variant="tinted"
          compact
          onPress={onReportPrice}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ amount: { minHeight: typography.title.lineHeight } });
