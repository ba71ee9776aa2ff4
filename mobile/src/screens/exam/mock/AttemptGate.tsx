import type { ReactNode } from 'react';
import { ErrorState } from '../../../components/ErrorState';
import { Screen, ScrollContent } from '../../../components/Screen';
import { type AttemptReview, useGetAttemptReviewQuery } from '../../../store/exam/attemptApi';
import { LoadingScreen, StudyGate } from '../StudyGate';

interface AttemptGateProps {
  id: string;
  title: string;
  children(review: AttemptReview): ReactNode;
}

function AttemptLoader({ id, title, children: renderScreen }: AttemptGateProps) {
  const { currentData, error, refetch } = useGetAttemptReviewQuery(id);
  if (currentData) return renderScreen(currentData);
  if (!error) return <LoadingScreen title={title} />;
  return (
    <Screen title={title}>
      <ScrollContent>
        <ErrorState error={error} onRetry={refetch} />
      </ScrollContent>
    </Screen>
  );
}

/** Renders a screen once a finished attempt and its question revisions have loaded. */
export function AttemptGate(props: AttemptGateProps) {
  return (
    <StudyGate title={props.title}>
      <AttemptLoader {...props} />
    </StudyGate>
  );
}
