import { type ReactNode, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/ProgressBar';
import { space } from '../../../theme/tokens';
import { Prerendered } from './Prerendered';
import { SwipeArea } from './SwipeArea';

const PRERENDER_DELAY_MS = 50;

interface QuestionPagerProps<Item> {
  items: readonly Item[];
  index: number;
  onIndexChange(index: number): void;
  renderPage(item: Item, index: number): ReactNode;
}

/** Follows `index` after the frame that shows it. `useDeferredValue` would render before that. */
function useDeferredIndex(index: number): number | null {
  const [deferredIndex, setDeferredIndex] = useState<number | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => startTransition(() => setDeferredIndex(index)),
      PRERENDER_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [index]);
  return deferredIndex;
}

function listMountedIndexes(index: number, deferredIndex: number | null): number[] {
  if (deferredIndex === null) return [index];
  const indexes = new Set([index, deferredIndex, deferredIndex + 1]);
  return [...indexes].sort((left, right) => left - right);
}

/** Shows one page. Moving on only reveals the next; pages mount and unmount in a later render. */
export function QuestionPager<Item>({
  items,
  index,
  onIndexChange,
  renderPage,
}: QuestionPagerProps<Item>) {
  const deferredIndex = useDeferredIndex(index);

  function handleSwipe(step: number) {
    if (items[index + step]) onIndexChange(index + step);
  }

  return (
    <>
      <View style={styles.progress}>
        <ProgressBar fraction={(index + 1) / items.length} />
      </View>
      <SwipeArea onSwipe={handleSwipe}>
        {listMountedIndexes(index, deferredIndex).map(
          pageIndex =>
            items[pageIndex] && (
              <Prerendered
                key={pageIndex}
                isShown={pageIndex === index}
                style={StyleSheet.absoluteFill}
              >
                {renderPage(items[pageIndex], pageIndex)}
              </Prerendered>
            ),
        )}
      </SwipeArea>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
