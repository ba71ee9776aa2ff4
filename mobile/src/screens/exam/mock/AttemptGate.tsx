import type { ReactNode } from 'react';
import { LoadingScreen } from '../../../components/LoadingScreen';
import { type AttemptReview, useGetAttemptReviewQuery } from '../../../store/exam/attemptApi';
import { StudyGate } from '../StudyGate';

interface AttemptGateProps {
  id: string;
  title: string;
  children(review: AttemptReview): ReactNode;
}

function AttemptLoader({ id, title, children: renderScreen }: AttemptGateProps) {
  const query = useGetAttemptReviewQuery(id);
  if (query.currentData) return renderScreen(query.currentData);
  return <LoadingScreen title={title} query={query} />;
}

/** Renders a screen once a finished attempt and its question revisions have loaded. */
export function AttemptGate(props: AttemptGateProps) {
  return (
    <StudyGate title={props.title}>
      <AttemptLoader {...props} />
    </StudyGate>
  );
}
