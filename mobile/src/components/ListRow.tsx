import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ToneName } from '../theme/themes';
import { maxFontScale, size, space } from '../theme/tokens';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon, TintedIcon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: LucideIcon;
  tone?: ToneName;
  leading?: ReactNode;
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?(): void;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, value, icon, tone, leading, trailing, isDestructive, onPress } = props;
  const isValueStacked = useWindowDimensions().fontScale > maxFontScale.label;
  const content = (
    <Row gap="md" style={styles.row}>
      {leading}
      {icon && <TintedIcon icon={icon} tone={isDestructive ? 'red' : tone} />}
      <Column flex>
        <Text color={isDestructive ? 'danger' : 'text'}>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="hint">
            {subtitle}
          </Text>
        ) : null}
        {value && isValueStacked ? (
          <Text variant="footnote" color="hint">
            {value}
          </Text>
        ) : null}
      </Column>
      {value && !isValueStacked ? (
        <Text variant="footnote" color="hint" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {onPress && <Icon icon={ChevronRight} size="sm" color="hint" />}
    </Row>
  );
  return onPress ? <Touchable onPress={() => onPress()}>{content}</Touchable> : content;
}

/** A card of rows with dividers between them. */
export function ListGroup({ children }: PropsWithChildren) {
  return (
    <Card flush>
      {Children.map(Children.toArray(children), (child, index) => (
        <>
          {index > 0 && <Divider />}
          {child}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: size.button,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm + space.xxs,
  },
  value: { maxWidth: '45%' },
});
