import { MAX_COMPARED_MODELS, MIN_COMPARED_MODELS } from '@hoverbook/core/catalog/comparison';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useEffect, useState } from 'react';
import { Button } from '../../../components/Button';
import { ModelPickerSheet } from '../../../components/catalog/ModelPickerSheet';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen, ScrollContent } from '../../../components/Screen';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { commonStrings } from '../../../i18n/commonStrings';
import { useStrings } from '../../../i18n/strings';
import { useListModelsByIdsQuery } from '../../../store/catalog/catalogApi';
import { trayChanged } from '../../../store/catalog/compareTraySlice';
import { useAppDispatch } from '../../../store/hooks';
import { ComparisonHeader } from './ComparisonHeader';
import { ComparisonTable } from './ComparisonTable';
import { useCompareTray } from './useCompareTray';

/** Replaces the tray's stored models with their current figures, and drops deleted ones. */
function useTrayRefresh(modelIds: string[]) {
  const dispatch = useAppDispatch();
  const { currentData } = useListModelsByIdsQuery(modelIds, { skip: modelIds.length === 0 });
  useEffect(() => {
    if (currentData) dispatch(trayChanged(currentData));
  }, [dispatch, currentData]);
}

export default function CompareScreen() {
  const t = useStrings(catalogStrings);
  const tCommon = useStrings(commonStrings);
  const { models, modelIds, toggleModel, clearTray } = useCompareTray();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const openPicker = () => setIsPickerOpen(true);
  useTrayRefresh(modelIds);

  return (
    <Screen
      title={t('compare')}
      actions={
        models.length >= MIN_COMPARED_MODELS && (
          <>
            <Button label={tCommon('clear')} variant="plain" compact onPress={clearTray} />
            <IconButton icon={Plus} label={t('addModels')} onPress={openPicker} />
          </>
        )
      }
    >
      {models.length > 0 && <ComparisonHeader models={models} onRemove={toggleModel} />}
      {models.length >= MIN_COMPARED_MODELS ? (
        <ComparisonTable models={models} />
      ) : (
        <ScrollContent>
          <EmptyState
            icon={Scale}
            title={t('compareEmptyTitle')}
            message={t('compareEmptyMessage')}
            action={{ label: t('addModels'), onPress: openPicker }}
          />
        </ScrollContent>
      )}
      {isPickerOpen && (
        <ModelPickerSheet
          selectedIds={modelIds}
          maxCount={MAX_COMPARED_MODELS}
          onChange={(_ids, model) => toggleModel(model)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
