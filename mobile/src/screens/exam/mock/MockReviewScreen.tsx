import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { mockStrings } from '../../../i18n/mockStrings';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import type { ReviewItem } from '../../../store/exam/attemptApi';
import { recordEvent } from '../../../store/exam/studyThunks';
import { useAppDispatch } from '../../../store/hooks';
import { space } from '../../../theme/tokens';
import { AnswerSheet } from '../question/AnswerSheet';
import { BookmarkButton } from '../question/BookmarkButton';
import { Explanation } from '../question/Explanation';
import { getOutcome } from '../question/getOutcome';
import { QuestionPager } from '../question/QuestionPager';
import { QuestionSettings } from '../question/QuestionSettings';
import { QuestionToolbar } from '../question/QuestionToolbar';
import { QuestionView } from '../question/QuestionView';
import { Verdict } from '../question/Verdict';
import type { ReviewFilter } from '../routes';
import { AttemptGate } from './AttemptGate';

const REVIEW_FILTERS: ReviewFilter[] = ['wrong', 'flagged', 'all'];

function filterItems(items: ReviewItem[], filter: ReviewFilter): ReviewItem[] {
  if (filter === 'wrong') return items.filter(item => !item.isCorrect);
  return filter === 'flagged' ? items.filter(item => item.isFlagged) : items;
}

interface ReviewPagerProps {
  /** Has at least one item. */
  items: ReviewItem[];
  paperLength: number;
  startQuestionId?: string;
}

function ReviewPager({ items, paperLength, startQuestionId }: ReviewPagerProps) {
  const t = useStrings(questionStrings);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [index, setIndex] = useState(() =>
    Math.max(
      0,
      items.findIndex(item => item.question.id === startQuestionId),
    ),
  );
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { id: questionId, revision } = items[index]!.question;
  const isLast = index === items.length - 1;

  useEffect(() => {
    void dispatch(recordEvent({ kind: 'read', questionId, revision }));
  }, [dispatch, questionId, revision]);

  return (
    <>
      <QuestionPager
        items={items}
        index={index}
        onIndexChange={setIndex}
        renderPage={item => (
          <ScrollContent>
            <QuestionView
              {...item}
              caption={t('position', { number: item.paperIndex + 1, total: paperLength })}
              isRevealed
            />
            <Card gap="sm">
              <Verdict {...item} />
              <Explanation question={item.question} />
            </Card>
          </ScrollContent>
        )}
      />
      <QuestionToolbar
        index={index}
        marker={<BookmarkButton questionId={questionId} />}
        onIndexChange={setIndex}
        onOpenSheet={() => setIsSheetOpen(true)}
      >
        <Button
          label={t(isLast ? 'finish' : 'next')}
          flex={1}
          onPress={isLast ? navigation.goBack : () => setIndex(index + 1)}
        />
      </QuestionToolbar>
      {isSheetOpen && (
        <AnswerSheet
          cells={items.map(({ paperIndex, question, selection, isFlagged }) => ({
            number: paperIndex + 1,
            state: getOutcome(question, selection),
            isFlagged,
          }))}
          currentIndex={index}
          onIndexChange={setIndex}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export default function MockReviewScreen({ route, navigation }: ScreenProps<'MockReview'>) {
  const { id, questionId } = route.params;
  // A link may carry any filter.
  const filter = REVIEW_FILTERS.find(value => value === route.params.filter) ?? 'all';
  const t = useStrings(mockStrings);
  const changeFilter = (value: ReviewFilter) => navigation.setParams({ filter: value });
  return (
    <AttemptGate id={id} title={t('review')}>
      {({ items }) => {
        const shownItems = filterItems(items, filter);
        return (
          <Screen title={t('review')} actions={<QuestionSettings />}>
            <View style={styles.filters}>
              <SegmentedControl
                options={REVIEW_FILTERS.map(value => ({
                  value,
                  label: t(`${value}Filter`, { count: filterItems(items, value).length }),
                }))}
                value={filter}
                onChange={changeFilter}
              />
            </View>
            {shownItems.length > 0 ? (
              <ReviewPager
                key={`${id}/${filter}`}
                items={shownItems}
                paperLength={items.length}
                startQuestionId={questionId}
              />
            ) : (
              <ScrollContent>
                <EmptyState
                  icon={CircleCheck}
                  tone="green"
                  title={t(filter === 'wrong' ? 'noWrongTitle' : 'noFlaggedTitle')}
                  message={t('filterEmptyMessage')}
                  action={{ label: t('reviewAll'), onPress: () => changeFilter('all') }}
                />
              </ScrollContent>
            )}
          </Screen>
        );
      }}
    </AttemptGate>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
