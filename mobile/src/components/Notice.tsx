import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../theme/ThemeContext';
import type { ToneName } from '../theme/themes';
import { radius, size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  title?: string;
  message: string;
  tone?: ToneName;
  icon?: LucideIcon;
}

/** A tinted note within a screen. Children, such as a button, go beneath the message. */
export function Notice({ title, message, tone = 'blue', icon = Info, children }: NoticeProps) {
  const { fill, border } = useTheme().tones[tone];
  return (
    <Row
      role={tone === 'red' ? 'alert' : undefined}
      gap="sm"
      align="flex-start"
      style={[styles.notice, { backgroundColor: fill, borderColor: border }]}
    >
      <Icon icon={icon} tone={tone} />
      <Column gap="xs" flex>
        {title ? (
          <Text variant="footnote" tone={tone} bold>
            {title}
          </Text>
        ) : null}
        <Text variant="footnote">{message}</Text>
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md, borderRadius: radius.lg, borderWidth: size.border },
});
