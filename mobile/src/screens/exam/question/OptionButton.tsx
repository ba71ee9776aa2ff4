import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { type TextStyle, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { questionStrings } from '../../../i18n/questionStrings';
import { useStrings } from '../../../i18n/strings';
import { createStyles } from '../../../theme/ThemeContext';
import { radius, size, space } from '../../../theme/tokens';

/** `missed` is a correct option of a multiple choice that the candidate left out. */
export type OptionState = 'idle' | 'selected' | 'correct' | 'wrong' | 'missed';

interface OptionButtonProps {
  optionIndex: number;
  letter: string;
  text: string;
  textStyle: TextStyle;
  state: OptionState;
  isMulti: boolean;
  isSelected: boolean;
  onSelect?(optionIndex: number): void;
}

function MissedOptionText({ text }: { text: string }) {
  const t = useStrings(questionStrings);
  return (
    <>
      {text}
      <Text variant="caption" tone="green" bold>{`  ${t('missedOption')}`}</Text>
    </>
  );
}

export const OptionButton = memo(function OptionButton(props: OptionButtonProps) {
  const { optionIndex, letter, text, textStyle, state, isMulti, isSelected, onSelect } = props;
  const t = useStrings(questionStrings);
  const styles = useStyles();
  const hasVerdict = state !== 'idle' && state !== 'selected';
  return (
    <Touchable
      role={isMulti ? 'checkbox' : 'radio'}
      aria-checked={isSelected}
      aria-label={`${letter}. ${text}${hasVerdict ? ` (${t(`${state}Option`)})` : ''}`}
      disabled={!onSelect}
      // An answered option keeps the keyboard focus.
      tabIndex={0}
      onPress={() => onSelect?.(optionIndex)}
      style={[styles.option, styles[state]]}
    >
      <View style={[styles.marker, isMulti && styles.squareMarker, styles[`${state}Marker`]]}>
        <Text variant="footnote" color={state === 'idle' ? 'secondary' : 'onAccent'} bold>
          {letter}
        </Text>
      </View>
      <Text flex style={textStyle}>
        {state === 'missed' ? <MissedOptionText text={text} /> : text}
      </Text>
      {hasVerdict && (
        <View style={styles.verdict}>
          <Icon icon={state === 'wrong' ? X : Check} tone={state === 'wrong' ? 'red' : 'green'} />
        </View>
      )}
    </Touchable>
  );
});

const useStyles = createStyles(({ colors, tones }) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.button + space.xs,
    padding: space.md,
    // Reserves room for the verdict icon, so the text does not reflow when it appears.
    paddingRight: size.chip,
    borderRadius: radius.lg,
    borderWidth: size.border,
  },
  idle: { borderColor: colors.border, backgroundColor: colors.card },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  correct: { borderColor: colors.success, backgroundColor: tones.green.fill },
  wrong: { borderColor: colors.danger, backgroundColor: tones.red.fill },
  missed: { borderColor: colors.success, borderStyle: 'dashed', backgroundColor: colors.card },
  marker: {
    minWidth: space.xxl,
    minHeight: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  squareMarker: { borderRadius: radius.sm },
  idleMarker: { backgroundColor: colors.well },
  selectedMarker: { backgroundColor: colors.accent },
  correctMarker: { backgroundColor: colors.success },
  wrongMarker: { backgroundColor: colors.danger },
  missedMarker: { backgroundColor: colors.success },
  verdict: { position: 'absolute', right: space.md },
}));
