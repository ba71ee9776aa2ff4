import type { LucideIcon } from 'lucide-react-native';
import { createStyles } from '../theme/ThemeContext';
import { radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** Omit for a chip that is an action rather than a choice. */
  selected?: boolean;
  /** The selected look for an action, such as a chip that opens a filter that is in use. */
  highlighted?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip(props: ChipProps) {
  const { label, onPress, selected, highlighted = selected, icon, trailingIcon } = props;
  const styles = useStyles();
  const color = highlighted ? 'accent' : 'secondary';
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap="xs" style={[styles.chip, highlighted && styles.selected]}>
        {icon && <Icon icon={icon} size="sm" color={color} />}
        <Text variant="footnote" color={color} numberOfLines={1} bold>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size="sm" color={color} />}
      </Row>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minHeight: size.touchTarget,
    minWidth: size.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  chip: {
    minHeight: size.chip,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: size.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
