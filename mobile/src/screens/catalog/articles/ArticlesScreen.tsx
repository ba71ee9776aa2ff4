import { ARTICLE_TYPES, type ArticleType } from '@hoverbook/core/catalog/article';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState } from 'react';
import { ChipFilter } from '../../../components/ChipFilter';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useStrings } from '../../../i18n/strings';
import { useListArticlesInfiniteQuery } from '../../../store/catalog/catalogApi';
import { useOfflineCopy } from '../../../store/useOfflineCopy';
import { ListControls } from '../ListControls';
import { ArticleCard } from './ArticleCard';

export default function ArticlesScreen() {
  const t = useStrings(catalogStrings);
  const [type, setType] = useState<ArticleType>();
  const query = useOfflineCopy(useListArticlesInfiniteQuery({ type }));
  return (
    <Screen title={t('articles')}>
      <ListControls>
        <ChipFilter
          options={ARTICLE_TYPES.map(value => ({ value, label: t(value) }))}
          value={type}
          onChange={setType}
        />
      </ListControls>
      <PagedList
        key={type}
        query={query}
        getKey={article => article.id}
        renderItem={article => <ArticleCard article={article} />}
        empty={
          <EmptyState
            icon={Newspaper}
            title={t('noArticlesTitle')}
            message={t('tryFewerFilters')}
            action={{ label: t('clearFilters'), onPress: () => setType(undefined) }}
          />
        }
      />
    </Screen>
  );
}
