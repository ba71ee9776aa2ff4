import { getOwnerKey, VISITOR_ID } from '../../services/storageKeys';
import type { BackgroundService } from '../backgroundServices';
import type { AppThunk } from '../createAppStore';
import { saveValues } from '../saveValues';
import { selectOwnerId } from '../sessionSlice';
import { observeStore } from '../subscriptions';
import { checklistChanged, selectCheckedKeys, selectIsChecklistLoaded } from './checklistSlice';

const getStorageKey = (ownerId: string) => getOwnerKey(ownerId, 'guide-checklist');

/** Reads the checked items of `ownerId`, and moves the visitor's items into an account. */
export function loadChecklist(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const [ownerKeys = [], visitorKeys = []] = await storage.readValues<string[]>([
      getStorageKey(ownerId),
      getStorageKey(VISITOR_ID),
    ]);
    if (selectOwnerId(getState()) !== ownerId) return;

    const checkedKeys = [...new Set([...ownerKeys, ...visitorKeys])];
    dispatch(checklistChanged({ ownerId, checkedKeys }));
    if (ownerId !== VISITOR_ID && visitorKeys.length > 0) {
      await dispatch(
        saveValues({ [getStorageKey(ownerId)]: checkedKeys, [getStorageKey(VISITOR_ID)]: [] }),
      );
    }
  };
}

export function toggleChecklistItem(itemKey: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    // Saving before the read has finished would overwrite the stored items.
    if (!selectIsChecklistLoaded(getState())) return;

    const ownerId = selectOwnerId(getState());
    const previousKeys = selectCheckedKeys(getState());
    const checkedKeys = previousKeys.includes(itemKey)
      ? previousKeys.filter(key => key !== itemKey)
      : [...previousKeys, itemKey];
    dispatch(checklistChanged({ ownerId, checkedKeys }));
    await dispatch(saveValues({ [getStorageKey(ownerId)]: checkedKeys }));
  };
}

export const startChecklistService: BackgroundService = store => {
  void store.dispatch(loadChecklist(selectOwnerId(store.getState())));
  return observeStore(store, selectOwnerId, ownerId => store.dispatch(loadChecklist(ownerId)));
};
