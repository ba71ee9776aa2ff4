import type { Attempt } from '@hoverbook/core/exam/attempt';

export type SyncState = 'waiting' | 'synced' | 'refused';

export function summarizeAttempt(attempt: Attempt, syncState: SyncState) {
  const { id, category, rule, predictedPaperId, startedAt, submittedAt } = attempt;
  const { logicalTime, status, score, passed } = attempt;
  return {
    id,
    category,
    rule,
    predictedPaperId,
    startedAt,
    submittedAt,
    logicalTime,
    status,
    score,
    passed,
    syncState,
  };
}
export type AttemptSummary = ReturnType<typeof summarizeAttempt>;

/** The union by id, newest first. */
export function mergeSummaries(
  stored: AttemptSummary[],
  incoming: AttemptSummary[],
): AttemptSummary[] {
  const summariesById = new Map([...stored, ...incoming].map(summary => [summary.id, summary]));
  return [...summariesById.values()].sort(
    (left, right) => right.logicalTime - left.logicalTime || (left.id < right.id ? 1 : -1),
  );
}
