import type { ModelFilters } from '@hoverbook/core/catalog/model-query';
import { SCENARIO_NAMES, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useBrandOptions } from '../../../components/catalog/useBrandOptions';
import { Chip } from '../../../components/Chip';
import { HorizontalScroller } from '../../../components/HorizontalScroller';
import { OptionChip } from '../../../components/OptionChip';
import { createOptions } from '../../../components/options';
import { searchStrings } from '../../../i18n/searchStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { formatPriceFilter, PriceFilterSheet } from './PriceFilterSheet';

const WEIGHT_RANGES = [
  { labelKey: 'under250G', minWeightG: undefined, maxWeightG: 249.99 },
  { labelKey: 'upTo1Kg', minWeightG: 250, maxWeightG: 1000 },
  { labelKey: 'upTo7Kg', minWeightG: 1000, maxWeightG: 7000 },
  { labelKey: 'upTo25Kg', minWeightG: 7000, maxWeightG: 25_000 },
  { labelKey: 'from25Kg', minWeightG: 25_000, maxWeightG: undefined },
] as const;

interface FilterBarProps {
  filters: ModelFilters;
  onChange(filters: ModelFilters): void;
}

export function FilterBar({ filters, onChange }: FilterBarProps) {
  const t = useStrings(searchStrings);
  const language = useLanguage();
  const brandOptions = useBrandOptions();
  const [isPriceSheetOpen, setIsPriceSheetOpen] = useState(false);

  const priceLabel = formatPriceFilter(filters, language);
  const weightOptions = WEIGHT_RANGES.map(({ labelKey }) => ({
    value: labelKey,
    label: t(labelKey),
  }));
  const weightKey = WEIGHT_RANGES.find(
    range => range.minWeightG === filters.minWeightG && range.maxWeightG === filters.maxWeightG,
  )?.labelKey;

  const updateFilters = (changes: ModelFilters) => onChange({ ...filters, ...changes });

  function selectWeightRange(labelKey: string | undefined) {
    const range = WEIGHT_RANGES.find(candidate => candidate.labelKey === labelKey);
    updateFilters({ minWeightG: range?.minWeightG, maxWeightG: range?.maxWeightG });
  }

  return (
    <>
      <HorizontalScroller>
        <OptionChip
          title={t('brand')}
          allLabel={t('any')}
          options={brandOptions}
          value={filters.brandId}
          onChange={brandId => updateFilters({ brandId })}
        />
        <OptionChip
          title={t('scenario')}
          allLabel={t('any')}
          options={createOptions(SCENARIOS, SCENARIO_NAMES, language)}
          value={filters.scenario}
          onChange={scenario => updateFilters({ scenario })}
        />
        <Chip
          label={priceLabel ?? t('price')}
          highlighted={priceLabel !== undefined}
          trailingIcon={ChevronDown}
          onPress={() => setIsPriceSheetOpen(true)}
        />
        <OptionChip
          title={t('weight')}
          allLabel={t('any')}
          options={weightOptions}
          value={weightKey}
          onChange={selectWeightRange}
        />
      </HorizontalScroller>
      {isPriceSheetOpen && (
        <PriceFilterSheet
          range={filters}
          onChange={updateFilters}
          onClose={() => setIsPriceSheetOpen(false)}
        />
      )}
    </>
  );
}
