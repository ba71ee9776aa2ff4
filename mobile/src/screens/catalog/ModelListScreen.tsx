import type { ModelFilters, ModelSort } from '@hoverbook/core/catalog/model-query';
import { SCENARIO_NAMES } from '@hoverbook/core/catalog/scenarios';
import { localizeResource } from '@hoverbook/core/common/language';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { catalogStrings } from '../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import type { ScreenProps } from '../../navigation/routes';
import { useListModelsInfiniteQuery } from '../../store/catalog/catalogApi';
import { useBrands } from '../../store/catalog/catalogQueries';
import { useOfflineCopy } from '../../store/useOfflineCopy';
import { ScreenWithTray } from './compare/ScreenWithTray';
import { ListControls } from './ListControls';
import { ModelCard } from './ModelCard';
import { FilterBar } from './search/FilterBar';

const SORT_OPTIONS = [
  { value: 'views', labelKey: 'sortViews' },
  { value: 'releaseDate', labelKey: 'sortReleaseDate' },
  { value: 'price', labelKey: 'sortPrice' },
  { value: 'priceDesc', labelKey: 'sortPriceDesc' },
] as const;

export default function ModelListScreen({ route }: ScreenProps<'ModelList'>) {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const initialSortOption = SORT_OPTIONS.find(option => option.value === route.params?.sort);
  const [sort, setSort] = useState<ModelSort>(initialSortOption?.value ?? 'views');
  const [filters, setFilters] = useState<ModelFilters>({
    brandId: route.params?.brandId,
    scenario: route.params?.scenario,
  });
  const params = { ...filters, sort };
  const query = useOfflineCopy(useListModelsInfiniteQuery(params));
  const brand = useBrands().currentData?.find(({ id }) => id === filters.brandId);
  const brandName = brand && localizeResource(brand, language).name;
  const scenarioName = filters.scenario && SCENARIO_NAMES[filters.scenario][language];

  return (
    <ScreenWithTray title={brandName ?? scenarioName ?? t('allModels')}>
      <ListControls>
        <SegmentedControl<ModelSort>
          value={sort}
          onChange={setSort}
          options={SORT_OPTIONS.map(({ value, labelKey }) => ({ value, label: t(labelKey) }))}
        />
        <FilterBar filters={filters} onChange={setFilters} />
      </ListControls>
      <PagedList
        // A new list starts at its top.
        key={JSON.stringify(params)}
        query={query}
        getKey={model => model.id}
        renderItem={model => <ModelCard model={model} />}
        empty={
          <EmptyState
            icon={SearchX}
            title={t('noModelsTitle')}
            message={t('tryFewerFilters')}
            action={{ label: t('clearFilters'), onPress: () => setFilters({}) }}
          />
        }
      />
    </ScreenWithTray>
  );
}
