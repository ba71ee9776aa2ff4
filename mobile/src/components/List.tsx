import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/tokens';
import { ListCell } from './ListCell';
import { useContentPadding } from './Screen';
import { useRefreshControl } from './useRefreshControl';

export interface ListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached'> {
  items: readonly Item[];
  getKey(item: Item): string;
  /** Rows are recycled: keep their state in the store or in `useRecyclingState`. */
  renderItem(item: Item, index: number): ReactElement | null;
  header?: ReactElement;
  footer?: ReactElement;
  empty?: ReactElement;
  onRefresh?(): unknown;
}

const Separator = () => <View style={styles.separator} />;

/** A long list that fills a screen. */
export function List<Item>(props: ListProps<Item>) {
  const { items, getKey, renderItem, header, footer, empty, onRefresh, ...listProps } = props;
  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      CellRendererComponent={ListCell}
      ItemSeparatorComponent={Separator}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      // Otherwise a row added at the top, such as one's own new post, appears above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={useContentPadding()}
    />
  );
}

const styles = StyleSheet.create({
  separator: { height: space.md },
  header: { paddingBottom: space.md },
});
