import type { RecordInputs } from '@hoverbook/core/editor/records';
import { STALE_VERSION_CODE } from '@hoverbook/core/editor/refusals';
import type { Resource } from '@hoverbook/core/editor/resources';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useToast } from '../../components/useToast';
import { commonStrings } from '../../i18n/commonStrings';
import { useStrings } from '../../i18n/strings';
import { useDiscardGuard } from '../../navigation/useDiscardGuard';
import { isApiError } from '../../services/apiError';
import { useCreateRecordMutation, useUpdateRecordMutation } from '../../store/editor/editorApi';
import { updateBank } from '../../store/exam/bankThunks';
import { useAppDispatch } from '../../store/hooks';
import type { EditSession } from './editSession';
import { RESOURCE_DEFINITIONS } from './resourceDefinitions';

export function useRecordWrites<Name extends Resource>(
  session: EditSession<Name>,
  isDirty: boolean,
) {
  const { resource, record } = session;
  const t = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const { leaveScreen } = useDiscardGuard(isDirty || session.isMerged);
  const [idempotencyKey] = useState(() => createUuid());
  const [createRecord] = useCreateRecordMutation();
  const [updateRecord] = useUpdateRecordMutation();

  function finishEditing(successMessage: string) {
    if (RESOURCE_DEFINITIONS[resource].group === 'examBank') void dispatch(updateBank());
    toast.showSuccess(successMessage);
    leaveScreen();
  }

  async function saveInput(input: RecordInputs[Name]) {
    const { error } = record
      ? await updateRecord({ resource, id: record.id, version: record.version, input })
      : await createRecord({ resource, input, idempotencyKey });
    if (!error) {
      finishEditing(t('saved'));
    } else if (isApiError(error) && error.code === STALE_VERSION_CODE) {
      await session.mergeWithLatest(input).catch(toast.showError);
    } else {
      toast.showError(error);
    }
  }

  return { saveInput, finishEditing };
}
