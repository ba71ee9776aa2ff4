import { Activity, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { space } from '../../../theme/tokens';
import { SwipeArea } from './SwipeArea';

interface QuestionPagerProps<Item> {
  items: readonly Item[];
  index: number;
  onIndexChange(index: number): void;
  renderPage(item: Item, index: number): ReactNode;
}

/** Shows one page. The next is rendered hidden in idle time, so moving on only reveals it. */
export function QuestionPager<Item>({
  items,
  index,
  onIndexChange,
  renderPage,
}: QuestionPagerProps<Item>) {
  function handleSwipe(step: number) {
    if (items[index + step]) onIndexChange(index + step);
  }

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar fraction={(index + 1) / items.length} />
      </View>
      <SwipeArea onSwipe={handleSwipe}>
        {items.slice(index, index + 2).map((item, offset) => (
          <Activity key={index + offset} mode={offset === 0 ? 'visible' : 'hidden'}>
            <View aria-hidden={offset !== 0} style={styles.page}>
              {renderPage(item, index + offset)}
            </View>
          </Activity>
        ))}
      </SwipeArea>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.md },
  page: { flex: 1 },
});
