import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { TextInput, type TextInputProps } from 'react-native';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { createStyles, useTheme } from '../../theme/ThemeContext';
import { radius, size, space, typography } from '../../theme/tokens';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';

interface SearchFieldProps extends Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> {
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps) {
  const t = useStrings(commonStrings);
  const { colors, isDark } = useTheme();
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.box}>
      <Icon icon={Search} color="hint" />
      <TextInput
        {...props}
        role="searchbox"
        aria-label={props.placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.hint}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon={X}
          color="hint"
          label={t('clear')}
          onPress={() => props.onChangeText('')}
        />
      )}
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingLeft: space.lg,
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.touchTarget,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    includeFontPadding: false,
  },
}));
