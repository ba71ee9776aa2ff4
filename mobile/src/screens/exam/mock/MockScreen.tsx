import Timer from 'lucide-react-native/icons/timer';
import { useEffect } from 'react';
import { EmptyState } from '../../../components/EmptyState';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { Screen, ScrollContent } from '../../../components/Screen';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import type { ScreenProps } from '../../../navigation/routes';
import { selectVisibleMock } from '../../../store/exam/mockSlice';
import { useAppSelector } from '../../../store/hooks';
import { StudyGate } from '../StudyGate';
import { MockRunner } from './MockRunner';

/** A restored mock skips `StudyGate`: it holds its own questions and outlasts a change of owner. */
export default function MockScreen({ navigation }: ScreenProps<'Mock'>) {
  const t = useStrings(mockStrings);
  const paper = useAppSelector(state => selectVisibleMock(state)?.paper);
  const isRestored = useAppSelector(state => state.mock.isRestored);
  const finishedId = useAppSelector(state => state.mock.lastFinished?.id);

  useEffect(() => {
    if (finishedId) navigation.replace('MockResult', { id: finishedId });
  }, [navigation, finishedId]);

  if (paper) return <MockRunner paper={paper} />;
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
