import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStyles } from '../../theme/ThemeContext';
import { radius, size, space } from '../../theme/tokens';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label, hint and error around any input. */
export function Field(props: PropsWithChildren<FieldProps & { counter?: ReactNode }>) {
  const { label, hint, error, counter, children } = props;
  useEffect(() => {
    // VoiceOver has no live regions.
    if (error) AccessibilityInfo.announceForAccessibility(error);
  }, [error]);
  return (
    <Column gap="xs">
      <Row>
        <Text variant="footnote" color="secondary" bold flex>
          {label}
        </Text>
        {counter}
      </Row>
      {children}
      {error ? (
        <Text variant="footnote" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" color="hint">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useInputStyles = createStyles(({ colors }) => ({
  box: {
    minHeight: size.input,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.md,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.danger },
}));
