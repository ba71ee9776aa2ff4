import { countCharacters } from '@hoverbook/core/common/characters';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { createStyles, useTheme } from '../../theme/ThemeContext';
import { size, typography } from '../../theme/tokens';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Field, type FieldProps, useInputStyles } from './Field';

const MULTILINE_MIN_HEIGHT = 132;

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'maxLength' | 'style' | 'onFocus' | 'onBlur'> {
  /** Shows a counter. Input is never cut off, which would break pinyin typed near the limit. */
  characterLimit?: number;
  /** With `multiline`, starts one line high and grows with the text. */
  compact?: boolean;
  /** Sits beside the input, such as a button or a unit. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

function CharacterCounter({ text, limit }: { text: string; limit: number }) {
  const count = countCharacters(text.trim());
  return (
    <Text variant="caption" color={count > limit ? 'danger' : 'hint'}>
      {count}/{limit}
    </Text>
  );
}

export function TextField(props: TextFieldProps) {
  const { label, hint, error, characterLimit, compact, trailing, ...inputProps } = props;
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const [isFocused, setIsFocused] = useState(false);
  const counter = characterLimit !== undefined && (
    <CharacterCounter text={inputProps.value ?? ''} limit={characterLimit} />
  );
  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <Row gap="sm">
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.hint}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[
            inputStyles.box,
            styles.input,
            inputProps.multiline && styles.multiline,
            compact && styles.compact,
            isFocused && inputStyles.focused,
            error !== undefined && inputStyles.invalid,
          ]}
        />
        {trailing}
      </Row>
    </Field>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: {
    flex: 1,
    minWidth: 0,
    color: colors.text,
    outlineColor: colors.accent,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
  multiline: {
    minHeight: MULTILINE_MIN_HEIGHT,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  compact: { minHeight: size.input, maxHeight: MULTILINE_MIN_HEIGHT },
}));
