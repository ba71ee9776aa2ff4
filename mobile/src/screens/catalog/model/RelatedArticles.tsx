import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { commonStrings } from '../../../i18n/commonStrings';
import { modelStrings } from '../../../i18n/modelStrings';
import { useStrings } from '../../../i18n/strings';
import { listLoadedItems } from '../../../store/api';
import { useListArticlesInfiniteQuery } from '../../../store/catalog/catalogApi';
import { useOfflineCopy } from '../../../store/useOfflineCopy';
import { ArticleCard } from '../articles/ArticleCard';

const PAGE_SIZE = 4;

export function RelatedArticles({ modelId }: { modelId: string }) {
  const t = useStrings(modelStrings);
  const tCommon = useStrings(commonStrings);
  const query = useOfflineCopy(useListArticlesInfiniteQuery({ modelId, pageSize: PAGE_SIZE }));
  const articles = listLoadedItems(query.currentData);
  if (articles.length === 0) return null;
  return (
    <Section title={t('relatedArticles')}>
      {articles.map(article => (
        <ArticleCard key={article.id} article={article} />
      ))}
      {query.hasNextPage && (
        <Button
          label={tCommon('more')}
          variant="plain"
          compact
          loading={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </Section>
  );
}
