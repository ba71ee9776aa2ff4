import { MINUTE_MS } from '@hoverbook/core/common/time';
import { getRemainingMs } from '@hoverbook/core/exam/attempt-clock';
import { Text } from '../../../components/Text';
import { mockStrings } from '../../../i18n/mockStrings';
import { useStrings } from '../../../i18n/strings';
import { useAppSelector } from '../../../store/hooks';
import { formatDuration } from './formatDuration';

const WARNING_THRESHOLD_MS = 5 * MINUTE_MS;

export function Countdown() {
  const t = useStrings(mockStrings);
  const remainingMs = useAppSelector(
    ({ mock }) => (mock.running ? getRemainingMs(mock.running.sheet.clock) : 0),
    // Every tap reads the clock too.
    (previousMs, nextMs) => formatDuration(previousMs) === formatDuration(nextMs),
  );
  const time = formatDuration(remainingMs);
  return (
    <Text
      role="timer"
      aria-label={t('timeLeft', { time })}
      variant="heading"
      color={remainingMs <= WARNING_THRESHOLD_MS ? 'danger' : 'text'}
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {time}
    </Text>
  );
}
