import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { EmptyState } from '../../../components/EmptyState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { selectVisibleMock } from '../../../store/exam/mockSlice';
import { useAppSelector } from '../../../store/hooks';
import type { RootState } from '../../../store/rootReducer';
import { LoadingScreen, StudyGate } from '../StudyGate';
import { MockRunner, type MockRunnerProps } from './MockRunner';

/** Leaves out the clock, so that a tick renders only the countdown. */
function selectRunnerProps(state: RootState): MockRunnerProps | null {
  const mock = selectVisibleMock(state);
  if (!mock) return null;
  const { clock, ...sheet } = mock.sheet;
  return { paper: mock.paper, ...sheet };
}

/** A restored mock skips `StudyGate`: it holds its own questions and outlasts a change of owner. */
export default function MockScreen({ navigation }: ScreenProps<'Mock'>) {
  const t = useStrings(mockStrings);
  const runnerProps = useAppSelector(selectRunnerProps, shallowEqual);
  const isRestored = useAppSelector(state => state.mock.isRestored);
  const finishedId = useAppSelector(state => state.mock.lastFinished?.id);

  useEffect(() => {
    if (finishedId) navigation.replace('MockResult', { id: finishedId });
  }, [navigation, finishedId]);

  if (runnerProps) return <MockRunner {...runnerProps} />;
  if (!isRestored) return <StudyGate title={t('mockExam')} />;
  if (finishedId) return <LoadingScreen title={t('mockExam')} />;
  return (
    <Screen title={t('mockExam')}>
      <ScrollContent>
        <EmptyState
          icon={Timer}
          title={t('noMockTitle')}
          message={t('noMockMessage')}
          action={{ label: t('history'), onPress: () => navigation.replace('ExamHistory') }}
        />
      </ScrollContent>
    </Screen>
  );
}
