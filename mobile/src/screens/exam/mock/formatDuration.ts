import { SECOND_MS } from '@hoverbook/core/common/time';

/** Minutes and seconds, rounded up so that a countdown shows 00:00 only when it has ended. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.ceil(durationMs / SECOND_MS);
  return [Math.floor(totalSeconds / 60), totalSeconds % 60]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}
