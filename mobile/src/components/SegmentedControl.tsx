import { createStyles } from '../theme/ThemeContext';
import { maxFontScale, radius, size, space } from '../theme/tokens';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>(
  props: SegmentedControlProps<Value>,
) {
  const styles = useStyles();
  return (
    <Row role="radiogroup" align="stretch" style={styles.track}>
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant="footnote"
              color={isSelected ? 'accent' : 'secondary'}
              align="center"
              maxFontSizeMultiplier={maxFontScale.label}
              bold
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    padding: space.xxs,
    borderRadius: radius.lg,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minHeight: size.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: space.xxs,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.accentTint },
}));
