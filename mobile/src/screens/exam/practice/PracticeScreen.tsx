import { type PracticeScope, practiceScopeSchema } from '@hoverbook/core/exam/practice';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useEffect, useMemo, useState } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { practiceStrings } from '../../../i18n/practiceStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { type OpenPractice, openPractice } from '../../../store/exam/practiceThunks';
import { useAppDispatch } from '../../../store/hooks';
import { QuestionSettings } from '../question/QuestionSettings';
import { StudyGate } from '../StudyGate';
import { PracticeRunner } from './PracticeRunner';
import { usePracticeTitle } from './usePracticeTitle';

// A link may carry any parameters.
const linkedScopeSchema = practiceScopeSchema.catch({ mode: 'in-order' });

interface PracticeRoundProps {
  scope: PracticeScope;
  startQuestionId?: string;
  onRestart(): void;
}

function PracticeRound({ scope, startQuestionId, onRestart }: PracticeRoundProps) {
  const t = useStrings(practiceStrings);
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { showBoundary } = useErrorBoundary();
  const [practice, setPractice] = useState<OpenPractice | null>(null);

  useEffect(() => {
    setPractice(null);
    dispatch(openPractice(scope, startQuestionId)).then(setPractice, showBoundary);
  }, [dispatch, scope, startQuestionId, showBoundary]);

  if (!practice) return null;
  if (practice.session.entries.length > 0) {
    return (
      <PracticeRunner
        practice={practice}
        isReadThrough={scope.mode === 'read'}
        onRestart={onRestart}
      />
    );
  }
  return (
    <ScrollContent>
      <EmptyState
        icon={ListChecks}
        title={t(scope.mode === 'bookmarked' ? 'noBookmarksTitle' : 'emptyTitle')}
        message={t(scope.mode === 'bookmarked' ? 'noBookmarksMessage' : 'emptyMessage')}
        action={{ label: t('choosePractice'), onPress: () => navigation.popTo('PracticeModes') }}
      />
    </ScrollContent>
  );
}

export default function PracticeScreen({ route: { params } }: ScreenProps<'Practice'>) {
  const scope = useMemo(() => linkedScopeSchema.parse(params), [params]);
  const title = usePracticeTitle(scope);
  const [roundIndex, setRoundIndex] = useState(0);
  return (
    <StudyGate title={title}>
      <Screen title={title} actions={<QuestionSettings />}>
        <PracticeRound
          key={roundIndex}
          scope={scope}
          startQuestionId={roundIndex === 0 ? params.questionId : undefined}
          onRestart={() => setRoundIndex(roundIndex + 1)}
        />
      </Screen>
    </StudyGate>
  );
}
