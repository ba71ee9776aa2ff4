import { type ImportJob, type Outcome, OUTCOMES } from '@hoverbook/core/import/import-job';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { importStrings } from '../../i18n/importStrings';
import { useStrings } from '../../i18n/strings';
import { createStyles, useTheme } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';
import { OUTCOME_STYLES } from './outcomes';

// A count of zero is worth showing for these: it says that nothing was lost.
const PERMANENT_OUTCOMES: Outcome[] = ['added', 'duplicate', 'refused'];

interface OutcomeTabsProps {
  counts: ImportJob['counts'];
  value: Outcome;
  onChange(outcome: Outcome): void;
}

export function OutcomeTabs({ counts, value, onChange }: OutcomeTabsProps) {
  const t = useStrings(importStrings);
  const { tones } = useTheme();
  const styles = useStyles();
  const outcomes = OUTCOMES.filter(
    outcome => counts[outcome] > 0 || PERMANENT_OUTCOMES.includes(outcome),
  );
  return (
    <Row role="tablist" gap="xs" align="stretch" wrap>
      {outcomes.map(outcome => {
        const { tone } = OUTCOME_STYLES[outcome];
        const isSelected = outcome === value;
        return (
          <Touchable
            key={outcome}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(outcome)}
            style={[
              styles.tab,
              isSelected && { backgroundColor: tones[tone].fill, borderColor: tones[tone].text },
            ]}
          >
            <Text variant="heading" tone={counts[outcome] > 0 ? tone : 'grey'} align="center">
              {counts[outcome]}
            </Text>
            <Text variant="caption" color="secondary" align="center">
              {t(outcome)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tab: {
    flexGrow: 1,
    minWidth: size.button,
    paddingVertical: space.sm,
    paddingHorizontal: space.xxs,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
