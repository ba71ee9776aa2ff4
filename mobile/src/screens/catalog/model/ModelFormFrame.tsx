import type { ComponentProps, PropsWithChildren } from 'react';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DeleteButton } from '../../../components/DeleteButton';
import { Screen, ScrollContent } from '../../../components/Screen';
import { commonStrings } from '../../../i18n/commonStrings';
import { useStrings } from '../../../i18n/strings';
import { useIsOnline } from '../../../store/hooks';
import { ModelFormHeading } from './ModelFormHeading';
import type { ModelFormData } from './ModelFormLoader';

interface ModelFormFrameProps extends PropsWithChildren {
  title: string;
  model: ModelFormData['model'];
  isSaving: boolean;
  onSave(): void;
  /** Absent until the member has saved an entry for this model. */
  deletion?: ComponentProps<typeof DeleteButton> | null;
}

/** The screen around the fields of a member's review or price report. */
export function ModelFormFrame(props: ModelFormFrameProps) {
  const { title, model, isSaving, onSave, deletion, children } = props;
  const t = useStrings(commonStrings);
  const isOnline = useIsOnline();
  return (
    <Screen
      title={title}
      actions={deletion && <DeleteButton {...deletion} />}
      footer={
        <Button
          label={t('save')}
          flex={1}
          disabled={!isOnline}
          loading={isSaving}
          onPress={onSave}
        />
      }
    >
      <ScrollContent>
        <Card gap="lg">
          <ModelFormHeading model={model} />
          {children}
        </Card>
      </ScrollContent>
    </Screen>
  );
}
