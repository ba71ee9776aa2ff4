import { type ReactElement, useMemo } from 'react';
import { ActivityIndicator } from 'react-native';
import { commonStrings } from '../i18n/commonStrings';
import { useStrings } from '../i18n/strings';
import { useTheme } from '../theme/ThemeContext';
import { Button } from './Button';
import { Column } from './Layout';
import { List, type ListProps } from './List';
import { type QueryResult, QueryView } from './QueryView';

interface PagedQuery<Item> extends QueryResult<{ pages: { items: Item[] }[] }> {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

interface PagedListProps<Item> extends Pick<ListProps<Item>, 'getKey' | 'renderItem' | 'header'> {
  query: PagedQuery<Item>;
  empty: ReactElement;
}

function NextPageStatus({ query }: { query: PagedQuery<unknown> }) {
  const t = useStrings(commonStrings);
  const { colors } = useTheme();
  if (!query.hasNextPage) return null;
  return (
    <Column padding="lg" align="center">
      {query.isFetchingNextPage ? (
        <ActivityIndicator aria-label={t('loading')} color={colors.accent} />
      ) : (
        <Button
          label={t(query.error ? 'retry' : 'more')}
          variant="plain"
          compact
          onPress={query.fetchNextPage}
        />
      )}
    </Column>
  );
}

/** An infinite query as a list, with its loading, failed and empty states and pull to refresh. */
export function PagedList<Item>({ query, empty, ...listProps }: PagedListProps<Item>) {
  const { getKey } = listProps;
  const pages = query.currentData?.pages;
  const items = useMemo(() => {
    // A row inserted between two requests repeats another on the next numbered page.
    const allItems = pages?.flatMap(page => page.items) ?? [];
    return [...new Map(allItems.map(item => [getKey(item), item])).values()];
  }, [pages, getKey]);

  return (
    <List
      {...listProps}
      items={items}
      empty={<QueryView query={query}>{() => empty}</QueryView>}
      footer={<NextPageStatus query={query} />}
      onRefresh={query.refetch}
      onEndReached={() => {
        if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
      }}
    />
  );
}
