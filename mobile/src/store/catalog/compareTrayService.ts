import type { Model } from '@hoverbook/core/catalog/model';
import { getDeviceKey } from '../../services/storageKeys';
import type { BackgroundService } from '../backgroundServices';
import { saveValues } from '../saveValues';
import { observeStore } from '../subscriptions';
import { selectComparedModels, trayChanged } from './compareTraySlice';

const TRAY_KEY = getDeviceKey('compareTray');

/** Restores the compare tray at start, and stores each change. */
export const startCompareTrayService: BackgroundService = (store, { storage }) => {
  void storage.readValue<Model[]>(TRAY_KEY).then(models => {
    if (models) store.dispatch(trayChanged(models));
  });
  return observeStore(store, selectComparedModels, models =>
    store.dispatch(saveValues({ [TRAY_KEY]: models })),
  );
};
