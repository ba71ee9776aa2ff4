import type { ModelFilters } from '@hoverbook/core/catalog/model-query';
import { SCENARIO_NAMES, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { localizeResource } from '@hoverbook/core/common/language';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { Chip } from '../../../components/Chip';
import { HorizontalScroller } from '../../../components/HorizontalScroller';
import { OptionSheet } from '../../../components/OptionSheet';
import { searchStrings } from '../../../i18n/searchStrings';
import { useLanguage, useStrings } from '../../../i18n/strings';
import { useBrands } from '../../../store/catalog/catalogQueries';
import { formatPriceFilter, PriceFilterSheet } from './PriceFilterSheet';

const FILTER_NAMES = ['brand', 'scenario', 'price', 'weight'] as const;
type FilterName = (typeof FILTER_NAMES)[number];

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
  const [openFilter, setOpenFilter] = useState<FilterName>();
  const brands = useBrands().currentData ?? [];

  const anyOption = { value: undefined, label: t('any') };
  const brandOptions = brands.map(brand => ({
    value: brand.id,
    label: localizeResource(brand, language).name,
  }));
  const scenarioOptions = SCENARIOS.map(value => ({
    value,
    label: SCENARIO_NAMES[value][language],
  }));
  const weightOptions = WEIGHT_RANGES.map(({ labelKey }) => ({
    value: labelKey,
    label: t(labelKey),
  }));
  const weightKey = WEIGHT_RANGES.find(
    range => range.minWeightG === filters.minWeightG && range.maxWeightG === filters.maxWeightG,
  )?.labelKey;
  const selectedLabels: Record<FilterName, string | undefined> = {
    brand: brandOptions.find(option => option.value === filters.brandId)?.label,
    scenario: filters.scenario && SCENARIO_NAMES[filters.scenario][language],
    price: formatPriceFilter(filters, language),
    weight: weightKey && t(weightKey),
  };

  const closeSheet = () => setOpenFilter(undefined);
  const updateFilters = (changes: ModelFilters) => onChange({ ...filters, ...changes });

  function selectWeightRange(labelKey: string | undefined) {
    const range = WEIGHT_RANGES.find(candidate => candidate.labelKey === labelKey);
    updateFilters({ minWeightG: range?.minWeightG, maxWeightG: range?.maxWeightG });
  }

  return (
    <>
      <HorizontalScroller>
        {FILTER_NAMES.map(name => (
          <Chip
            key={name}
            label={selectedLabels[name] ?? t(name)}
            highlighted={selectedLabels[name] !== undefined}
            trailingIcon={ChevronDown}
            onPress={() => setOpenFilter(name)}
          />
        ))}
      </HorizontalScroller>
      {openFilter === 'brand' && (
        <OptionSheet
          title={t('brand')}
          options={[anyOption, ...brandOptions]}
          value={filters.brandId}
          onChange={brandId => updateFilters({ brandId })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'scenario' && (
        <OptionSheet
          title={t('scenario')}
          options={[anyOption, ...scenarioOptions]}
          value={filters.scenario}
          onChange={scenario => updateFilters({ scenario })}
          onClose={closeSheet}
        />
      )}
      {openFilter === 'price' && (
        <PriceFilterSheet range={filters} onChange={updateFilters} onClose={closeSheet} />
      )}
      {openFilter === 'weight' && (
        <OptionSheet
          title={t('weight')}
          options={[anyOption, ...weightOptions]}
          value={weightKey}
          onChange={selectWeightRange}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
