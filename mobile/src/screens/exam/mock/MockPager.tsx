import type { AttemptPaper } from '@hoverbook/core/exam/live-attempt';
import type { Question } from '@hoverbook/core/exam/question';
import { memo, useCallback } from 'react';
import { ScrollContent } from '../../../components/Screen';
import { useDevice } from '../../../device/DeviceContext';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { selectMockQuestionIndex, selectMockSelection } from '../../../store/exam/mockSelectors';
import { chooseMockOption, showMockQuestion } from '../../../store/exam/mockThunks';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { QuestionPager } from '../question/QuestionPager';
import { QuestionOptions, QuestionStem } from '../question/QuestionView';

interface MockPageProps {
  paper: AttemptPaper;
  question: Question;
  index: number;
}

function MockOptions({ paper, question, index }: MockPageProps) {
  const device = useDevice();
  const store = useAppStore();
  const selection = useAppSelector(state => selectMockSelection(state, index));

  const selectOption = useCallback(
    (optionIndex: number) => {
      // A press can end after its page has been hidden.
      if (selectMockQuestionIndex(store.getState()) !== index) return;
      device.triggerHaptic('selection');
      void store.dispatch(chooseMockOption(optionIndex));
    },
    [device, store, index],
  );

  return (
    <QuestionOptions
      question={question}
      optionOrder={paper.optionOrders[index] ?? []}
      selection={selection}
      isRevealed={false}
      onSelect={selectOption}
    />
  );
}

const MockPage = memo(function MockPage(props: MockPageProps) {
  const { paper, question, index } = props;
  const t = useStrings(questionStrings);
  const caption = t('position', { number: index + 1, total: paper.questions.length });
  return (
    <ScrollContent>
      <QuestionStem question={question} caption={caption} />
      <MockOptions {...props} />
    </ScrollContent>
  );
});

export function MockPager({ paper }: { paper: AttemptPaper }) {
  const dispatch = useAppDispatch();
  const questionIndex = useAppSelector(selectMockQuestionIndex);
  return (
    <QuestionPager
      items={paper.questions}
      index={questionIndex}
      onIndexChange={index => dispatch(showMockQuestion(index))}
      renderPage={(question, index) => <MockPage paper={paper} question={question} index={index} />}
    />
  );
}
