import { MAX_COMPARED_MODELS } from '@hoverbook/core/catalog/comparison';
import type { Model } from '@hoverbook/core/catalog/model';
import { useToast } from '../../../components/useToast';
import { catalogStrings } from '../../../i18n/catalogStrings';
import { useStrings } from '../../../i18n/strings';
import { selectComparedModels, trayChanged } from '../../../store/catalog/compareTraySlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';

export function useCompareTray() {
  const t = useStrings(catalogStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  const models = useAppSelector(selectComparedModels);
  const modelIds = models.map(model => model.id);

  function toggleModel(model: Model) {
    if (modelIds.includes(model.id)) {
      dispatch(trayChanged(models.filter(({ id }) => id !== model.id)));
    } else if (models.length < MAX_COMPARED_MODELS) {
      dispatch(trayChanged([...models, model]));
    } else {
      toast.showInfo(t('selectionFull', { count: MAX_COMPARED_MODELS }));
    }
  }

  return { models, modelIds, toggleModel, clearTray: () => dispatch(trayChanged([])) };
}
