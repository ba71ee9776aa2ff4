import { type PriceRange, priceRangeSchema } from '@hoverbook/core/catalog/model-query';
import { formatYuan } from '@hoverbook/core/catalog/prices';
import type { Language } from '@hoverbook/core/common/language';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { FormTextField } from '../../../components/form/FormTextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { Grid } from '../../../components/Grid';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { commonStrings } from '../../../i18n/commonStrings';
import { searchStrings } from '../../../i18n/searchStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { space } from '../../../theme/tokens';

const PRESET_RANGES: PriceRange[] = [
  {},
  { maxPriceCny: 3000 },
  { minPriceCny: 3000, maxPriceCny: 6000 },
  { minPriceCny: 6000, maxPriceCny: 15_000 },
  { minPriceCny: 15_000 },
];

/** Undefined when the range has no bound. */
export function formatPriceFilter(range: PriceRange, language: Language): string | undefined {
  const t = searchStrings[language];
  const [min, max] = [range.minPriceCny, range.maxPriceCny].map(bound =>
    bound === undefined ? undefined : formatYuan(bound),
  );
  if (min && max) return `${min} – ${max}`;
  if (min) return t('atLeast', { value: min });
  return max && t('atMost', { value: max });
}

interface PriceFilterSheetProps {
  range: PriceRange;
  onChange(range: PriceRange): void;
  onClose(): void;
}

export function PriceFilterSheet({ range, onChange, onClose }: PriceFilterSheetProps) {
  const t = useStrings(searchStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const form = useSchemaForm(priceRangeSchema, {
    minPriceCny: String(range.minPriceCny ?? ''),
    maxPriceCny: String(range.maxPriceCny ?? ''),
  });

  function applyRange({ minPriceCny, maxPriceCny }: PriceRange) {
    onClose();
    onChange({ minPriceCny, maxPriceCny });
  }

  return (
    <Sheet
      title={t('price')}
      onClose={onClose}
      footer={<Button label={tCommon('done')} flex={1} onPress={form.handleSubmit(applyRange)} />}
    >
      <Row wrap style={styles.presets}>
        {PRESET_RANGES.map((preset, index) => (
          <Chip
            key={index}
            label={formatPriceFilter(preset, language) ?? t('any')}
            selected={
              preset.minPriceCny === range.minPriceCny && preset.maxPriceCny === range.maxPriceCny
            }
            onPress={() => applyRange(preset)}
          />
        ))}
      </Row>
      <Grid>
        <FormTextField
          control={form.control}
          name="minPriceCny"
          label={t('minPrice')}
          inputMode="decimal"
        />
        <FormTextField
          control={form.control}
          name="maxPriceCny"
          label={t('maxPrice')}
          inputMode="decimal"
        />
      </Grid>
    </Sheet>
  );
}

const styles = StyleSheet.create({ presets: { columnGap: space.sm } });
