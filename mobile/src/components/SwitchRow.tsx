import { Switch } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  isOn: boolean;
  disabled?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, disabled, onChange, ...rowProps }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          disabled={disabled}
          onValueChange={onChange}
          thumbColor={colors.onHero}
          trackColor={{ false: colors.outline, true: colors.accent }}
        />
      }
    />
  );
}
