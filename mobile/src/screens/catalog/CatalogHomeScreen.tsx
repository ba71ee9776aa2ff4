import { AppMark } from '../../components/AppMark';
import { HorizontalScroller } from '../../components/HorizontalScroller';
import { Column, Row } from '../../components/Layout';
import { ListGroup } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { catalogStrings } from '../../i18n/catalogStrings';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import type { TabScreenProps } from '../../navigation/routes';
import { listLoadedItems } from '../../store/api';
import {
  useListArticlesInfiniteQuery,
  useListModelsInfiniteQuery,
} from '../../store/catalog/catalogApi';
import { useBrands, useFavourites } from '../../store/catalog/catalogQueries';
import { useOfflineCopy } from '../../store/useOfflineCopy';
import { ArticleCard } from './articles/ArticleCard';
import { CompareButton } from './compare/CompareButton';
import { BrandSection } from './home/BrandSection';
import { DirectoryLinks } from './home/DirectoryLinks';
import { ReleaseCard } from './home/ReleaseCard';
import { ScenarioLinks } from './home/ScenarioLinks';
import { SearchLink } from './home/SearchLink';
import { RankedModelRow } from './RankedModelRow';

const NEW_RELEASE_COUNT = 8;
const TOP_MODEL_COUNT = 5;
const LATEST_ARTICLE_COUNT = 4;

// This screen stays mounted, so it would otherwise keep its first responses.
const QUERY_OPTIONS = { refetchOnFocus: true };

export default function CatalogHomeScreen({ navigation }: TabScreenProps<'Catalog'>) {
  const t = useStrings(catalogStrings);
  const tCommon = useStrings(commonStrings);
  const releasesQuery = useOfflineCopy(
    useListModelsInfiniteQuery({ sort: 'releaseDate', pageSize: NEW_RELEASE_COUNT }, QUERY_OPTIONS),
  );
  const rankingQuery = useOfflineCopy(
    useListModelsInfiniteQuery({ sort: 'views', pageSize: TOP_MODEL_COUNT }, QUERY_OPTIONS),
  );
  const articlesQuery = useOfflineCopy(
    useListArticlesInfiniteQuery({ pageSize: LATEST_ARTICLE_COUNT }, QUERY_OPTIONS),
  );
  const brandsQuery = useBrands();
  useFavourites();

  const refetchAll = () =>
    Promise.all(
      [releasesQuery, rankingQuery, articlesQuery, brandsQuery].map(query => query.refetch()),
    );
  const createSeeAllAction = (onPress: () => void) => ({ label: tCommon('seeAll'), onPress });

  return (
    <Screen
      title={
        <Row gap="sm">
          <AppMark size="md" />
          <SearchLink />
        </Row>
      }
      isTab
      actions={<CompareButton />}
    >
      <ScrollContent onRefresh={refetchAll}>
        <ScenarioLinks />
        <QueryView query={{ ...releasesQuery, refetch: refetchAll }}>
          {releases => (
            <Column gap="md">
              <Section
                title={t('newReleases')}
                action={createSeeAllAction(() =>
                  navigation.navigate('ModelList', { sort: 'releaseDate' }),
                )}
              >
                <HorizontalScroller>
                  {listLoadedItems(releases).map(model => (
                    <ReleaseCard key={model.id} model={model} />
                  ))}
                </HorizontalScroller>
              </Section>
              <QueryView query={brandsQuery}>
                {brands => <BrandSection brands={brands} />}
              </QueryView>
              <Section
                title={t('rankings')}
                action={createSeeAllAction(() => navigation.navigate('Rankings'))}
              >
                <QueryView query={rankingQuery}>
                  {ranking => (
                    <ListGroup>
                      {listLoadedItems(ranking).map((model, index) => (
                        <RankedModelRow
                          key={model.id}
                          model={model}
                          rank={index + 1}
                          viewCount={model.views30d}
                        />
                      ))}
                    </ListGroup>
                  )}
                </QueryView>
              </Section>
              <DirectoryLinks />
              <Section
                title={t('latestArticles')}
                action={createSeeAllAction(() => navigation.navigate('Articles'))}
              >
                <QueryView query={articlesQuery}>
                  {articles =>
                    listLoadedItems(articles).map((article, index) => (
                      <ArticleCard key={article.id} article={article} isFeatured={index === 0} />
                    ))
                  }
                </QueryView>
              </Section>
            </Column>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
