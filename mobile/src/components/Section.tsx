import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '../theme/tokens';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionProps extends PropsWithChildren {
  title: string;
  action?: { label: string; onPress(): void };
}

export function Section({ title, action, children }: SectionProps) {
  return (
    <Column gap="xxs">
      <Row gap="sm" style={styles.header}>
        <Text variant="heading" role="heading" flex>
          {title}
        </Text>
        {action && (
          <Touchable
            aria-label={`${action.label}: ${title}`}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="footnote" color="accent" bold>
              {action.label}
            </Text>
            <Icon icon={ChevronRight} size="sm" color="accent" />
          </Touchable>
        )}
      </Row>
      <Column gap="md">{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: size.touchTarget },
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.touchTarget,
    paddingLeft: space.sm,
  },
});
