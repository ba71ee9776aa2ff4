import type { AppThunk } from './createAppStore';
import { toastShown } from './toastSlice';

const SAVE_FAILED_TEXT = {
  zh: '保存失败，请清理手机存储空间',
  en: 'Could not save. Free up some storage on this phone',
};

export const showSaveFailure = () => toastShown({ message: SAVE_FAILED_TEXT, kind: 'error' });

/** Writes `values` atomically and tells the user of a failure. Resolves to whether it succeeded. */
export function saveValues(values: Record<string, unknown>): AppThunk<Promise<boolean>> {
  return async (dispatch, _getState, { storage }) => {
    try {
      await storage.writeValues(values);
      return true;
    } catch {
      dispatch(showSaveFailure());
      return false;
    }
  };
}
