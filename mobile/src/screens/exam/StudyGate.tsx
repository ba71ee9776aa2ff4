import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { commonStrings } from '../../i18n/commonStrings';
import { examHomeStrings } from '../../i18n/examHomeStrings';
import { useStrings } from '../../i18n/strings';
import { selectIsBankLoaded } from '../../store/exam/bankSelectors';
import { updateBank } from '../../store/exam/bankThunks';
import { selectIsStudyReady } from '../../store/exam/examHooks';
import { retryExamRestore } from '../../store/exam/examService';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

function StudyFallback() {
  const t = useStrings(examHomeStrings);
  const tCommon = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const hasRestoreFailed = useAppSelector(state => state.study.hasRestoreFailed);
  const downloadError = useAppSelector(state =>
    selectIsBankLoaded(state) ? null : state.bank.updateError,
  );
  if (hasRestoreFailed) {
    return (
      <EmptyState
        icon={TriangleAlert}
        tone="red"
        title={t('restoreFailedTitle')}
        message={t('restoreFailedMessage')}
        action={{ label: tCommon('retry'), onPress: () => dispatch(retryExamRestore()) }}
      />
    );
  }
  if (!downloadError) return <Skeleton />;
  return (
    <>
      <ErrorState error={downloadError} onRetry={() => dispatch(updateBank())} />
      <Notice message={t('firstDownloadHint')} />
    </>
  );
}

/** Renders its child, a whole `Screen`, once the bank and the owner's progress have loaded. */
export function StudyGate({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>) {
  const isReady = useAppSelector(selectIsStudyReady);
  if (isReady) return children;
  return (
    <Screen {...headerProps}>
      <ScrollContent>
        <StudyFallback />
      </ScrollContent>
    </Screen>
  );
}
