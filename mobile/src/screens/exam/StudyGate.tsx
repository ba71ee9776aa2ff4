import type { PropsWithChildren } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { Screen, ScrollContent } from '../../components/Screen';
import type { ScreenHeaderProps } from '../../components/ScreenHeader';
import { Skeleton } from '../../components/Skeleton';
import { selectIsBankLoaded } from '../../store/exam/bankSelectors';
import { updateBank } from '../../store/exam/bankThunks';
import { selectIsStudyReady } from '../../store/exam/examHooks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export function LoadingScreen(headerProps: ScreenHeaderProps) {
  return (
    <Screen {...headerProps}>
      <ScrollContent>
        <Skeleton />
      </ScrollContent>
    </Screen>
  );
}

/** Renders its child, a whole `Screen`, once the bank and the owner's progress have loaded. */
export function StudyGate({ children, ...headerProps }: PropsWithChildren<ScreenHeaderProps>) {
  const dispatch = useAppDispatch();
  const isReady = useAppSelector(selectIsStudyReady);
  const downloadError = useAppSelector(state =>
    selectIsBankLoaded(state) ? null : state.bank.updateError,
  );
  if (isReady) return children;
  if (!downloadError) return <LoadingScreen {...headerProps} />;
  return (
    <Screen {...headerProps}>
      <ScrollContent>
        <ErrorState error={downloadError} onRetry={() => dispatch(updateBank())} />
      </ScrollContent>
    </Screen>
  );
}
