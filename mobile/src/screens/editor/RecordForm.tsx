import type { Language } from '@hoverbook/core/common/language';
import type { RecordInputs } from '@hoverbook/core/editor/records';
import type { Resource } from '@hoverbook/core/editor/resources';
import Languages from 'lucide-react-native/icons/languages';
import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { type FieldValues, useFormState, type UseFormReturn } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen, ScrollContent } from '../../components/Screen';
import { useToast } from '../../components/useToast';
import { commonStrings } from '../../i18n/commonStrings';
import { editorStrings } from '../../i18n/editorStrings';
import { useLanguage, useStrings } from '../../i18n/strings';
import { useIsOnline } from '../../store/hooks';
import type { ResourceFormProps } from './editSession';
import { ShowsEnglishContext } from './fields/TranslatedField';
import { RemoveRecordRow } from './RemoveRecordRow';
import { useRecordWrites } from './useRecordWrites';

interface RecordFormProps<
  Name extends Resource,
  Values extends FieldValues,
> extends PropsWithChildren<ResourceFormProps<Name>> {
  form: UseFormReturn<Values, unknown, RecordInputs[Name]>;
  hasTranslations?: boolean;
  renderPreview?(values: Values, language: Language): ReactNode;
}

/** The screen around any resource's fields: preview, saving, conflicts, removal and leaving. */
export function RecordForm<Name extends Resource, Values extends FieldValues>(
  props: RecordFormProps<Name, Values>,
) {
  const { session, form, hasTranslations = true, renderPreview, children } = props;
  const { resource, record } = session;
  const t = useStrings(editorStrings);
  const tCommon = useStrings(commonStrings);
  const toast = useToast();
  const isOnline = useIsOnline();
  const [showsEnglish, setShowsEnglish] = useState(useLanguage() === 'en');
  const [isPreviewing, setIsPreviewing] = useState(false);
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { saveInput, finishEditing } = useRecordWrites(session, isDirty);

  const submitForm = form.handleSubmit(saveInput, () => {
    setIsPreviewing(false);
    toast.showInfo(t('checkFields'));
  });

  function togglePreview() {
    Keyboard.dismiss();
    setIsPreviewing(!isPreviewing);
  }

  return (
    <Screen
      title={t(record ? 'editItem' : 'newItem', { item: t(`${resource}-item`) })}
      actions={
        hasTranslations && (
          <Chip
            icon={Languages}
            label={t('english')}
            selected={showsEnglish}
            onPress={() => setShowsEnglish(!showsEnglish)}
          />
        )
      }
      footer={
        <>
          {renderPreview && (
            <Button
              label={isPreviewing ? tCommon('edit') : t('preview')}
              variant="secondary"
              flex={2}
              onPress={togglePreview}
            />
          )}
          <Button
            label={tCommon('save')}
            flex={3}
            disabled={!isOnline}
            loading={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      {isPreviewing && (
        <ScrollContent>
          {renderPreview?.(form.getValues(), showsEnglish ? 'en' : 'zh')}
        </ScrollContent>
      )}
      {/* Hidden rather than unmounted, so that uploads continue during a preview. */}
      <Column flex style={isPreviewing && styles.hidden}>
        <ScrollContent>
          {session.isMerged && (
            <Notice tone="red" title={t('conflictTitle')} message={t('conflictMessage')} />
          )}
          <ShowsEnglishContext value={showsEnglish}>{children}</ShowsEnglishContext>
          {record && (
            <RemoveRecordRow
              address={{ resource, id: record.id, version: record.version }}
              onRemoved={finishEditing}
            />
          )}
        </ScrollContent>
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
