import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { Card } from '../../components/Card';
import { TintedIcon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import type { ToneName } from '../../theme/themes';

interface IntroCardProps extends PropsWithChildren {
  icon: LucideIcon;
  tone?: ToneName;
  title: string;
  message: string;
}

export function IntroCard({ icon, tone, title, message, children }: IntroCardProps) {
  return (
    <Card gap="md">
      <Column gap="sm" align="center">
        <TintedIcon icon={icon} tone={tone} size="xl" />
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text variant="footnote" color="secondary" align="center" aria-live="polite">
          {message}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
