import type { ModelFilters } from '@hoverbook/core/catalog/model-query';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { EmptyState, type EmptyStateProps } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useStrings } from '../../../i18n/strings';
import {
  useListArticlesInfiniteQuery,
  useListModelsInfiniteQuery,
} from '../../../store/catalog/catalogApi';
import { ArticleCard } from '../articles/ArticleCard';
import { ListControls } from '../ListControls';
import { ModelCard } from '../ModelCard';

type ResultKind = 'models' | 'articles';

interface SearchResultsProps {
  filters: ModelFilters;
  emptyState: Pick<EmptyStateProps, 'message' | 'action'>;
}

/** Results have no offline copy: its key would keep the query after the history is cleared. */
export function SearchResults({ filters, emptyState }: SearchResultsProps) {
  const t = useStrings(catalogStrings);
  const [selectedKind, setSelectedKind] = useState<ResultKind>();
  const modelsQuery = useListModelsInfiniteQuery(filters);
  const articlesQuery = useListArticlesInfiniteQuery(filters);
  const totals = {
    models: modelsQuery.currentData?.pages[0]?.total,
    articles: articlesQuery.currentData?.pages[0]?.total,
  };
  const hasOnlyArticles = totals.models === 0 && Boolean(totals.articles);
  const kind = selectedKind ?? (hasOnlyArticles ? 'articles' : 'models');
  const createOption = (value: ResultKind) => ({
    value,
    label: `${t(value)} ${totals[value] ?? ''}`.trim(),
  });
  const listKey = JSON.stringify([kind, filters]);

  return (
    <>
      <ListControls>
        <SegmentedControl<ResultKind>
          value={kind}
          onChange={setSelectedKind}
          options={[createOption('models'), createOption('articles')]}
        />
      </ListControls>
      {kind === 'models' ? (
        <PagedList
          key={listKey}
          query={modelsQuery}
          getKey={model => model.id}
          renderItem={model => <ModelCard model={model} />}
          empty={<EmptyState icon={SearchX} title={t('noModelsTitle')} {...emptyState} />}
        />
      ) : (
        <PagedList
          key={listKey}
          query={articlesQuery}
          getKey={article => article.id}
          renderItem={article => <ArticleCard article={article} />}
          empty={<EmptyState icon={SearchX} title={t('noArticlesTitle')} {...emptyState} />}
        />
      )}
    </>
  );
}
