import Check from 'lucide-react-native/icons/check';
import { Icon } from '../../components/Icon';
import { ProgressRing } from '../../components/ProgressRing';
import { Text } from '../../components/Text';

/** A small progress ring whose `label` becomes a check mark when `fraction` reaches 1. */
export function CompletionRing({ fraction, label }: { fraction: number; label: string }) {
  const isComplete = fraction === 1;
  return (
    <ProgressRing size="sm" fraction={fraction} color={isComplete ? 'success' : 'accent'}>
      {isComplete ? (
        <Icon icon={Check} color="success" />
      ) : (
        <Text
          aria-hidden
          allowFontScaling={false}
          variant="badge"
          color={fraction > 0 ? 'accent' : 'hint'}
        >
          {label}
        </Text>
      )}
    </ProgressRing>
  );
}
