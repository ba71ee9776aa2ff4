import type { PropsWithChildren } from 'react';
import { Card } from '../../../components/Card';
import { Section } from '../../../components/Section';

export function FormSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Section title={title}>
      <Card gap="lg">{children}</Card>
    </Section>
  );
}
