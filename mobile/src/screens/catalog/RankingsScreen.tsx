import { type Scenario, SCENARIO_NAMES, SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { Card } from '../../components/Card';
import { ChipFilter } from '../../components/ChipFilter';
import { EmptyState } from '../../components/EmptyState';
import { createOptions } from '../../components/options';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { catalogStrings } from '../../i18n/catalogStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useListModelsInfiniteQuery } from '../../store/catalog/catalogApi';
import { useOfflineCopy } from '../../store/useOfflineCopy';
import { ListControls } from './ListControls';
import { RankedModelRow } from './RankedModelRow';

type RankingSort = 'views' | 'viewsTotal';

export default function RankingsScreen() {
  const t = useStrings(catalogStrings);
  const language = useLanguage();
  const [sort, setSort] = useState<RankingSort>('views');
  const [scenario, setScenario] = useState<Scenario>();
  const query = useOfflineCopy(useListModelsInfiniteQuery({ sort, scenario }));

  return (
    <Screen title={t('rankings')}>
      <ListControls>
        <SegmentedControl<RankingSort>
          value={sort}
          onChange={setSort}
          options={[
            { value: 'views', label: t('last30Days') },
            { value: 'viewsTotal', label: t('allTime') },
          ]}
        />
        <ChipFilter
          options={createOptions(SCENARIOS, SCENARIO_NAMES, language)}
          value={scenario}
          onChange={setScenario}
        />
      </ListControls>
      <PagedList
        key={`${sort} ${scenario}`}
        query={query}
        getKey={model => model.id}
        renderItem={(model, index) => (
          <Card flush>
            <RankedModelRow
              model={model}
              rank={index + 1}
              viewCount={sort === 'views' ? model.views30d : model.viewsTotal}
            />
          </Card>
        )}
        empty={
          <EmptyState
            icon={Trophy}
            title={t('noModelsTitle')}
            message={t('tryFewerFilters')}
            action={{ label: t('clearFilters'), onPress: () => setScenario(undefined) }}
          />
        }
      />
    </Screen>
  );
}
