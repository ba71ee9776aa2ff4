import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useInputStyles } from './Field';

interface PickerFieldProps extends FieldProps {
  valueText: string | undefined;
  icon?: LucideIcon;
  onPress(): void;
}

/** A field that looks like an input and opens a picker. */
export function PickerField(props: PickerFieldProps) {
  const { valueText, icon = ChevronDown, onPress, ...fieldProps } = props;
  const t = useStrings(commonStrings);
  const inputStyles = useInputStyles();
  const shownText = valueText || t('choose');
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}: ${shownText}`}
        onPress={onPress}
        style={[inputStyles.box, fieldProps.error !== undefined && inputStyles.invalid]}
      >
        <Row gap="sm">
          <Text color={valueText ? 'text' : 'hint'} flex>
            {shownText}
          </Text>
          <Icon icon={icon} color="hint" />
        </Row>
      </Touchable>
    </Field>
  );
}
