import { getOwnerKey, VISITOR_ID } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { saveValues } from '../saveValues';
import { selectOwnerId } from '../sessionSlice';
import { examDateChanged } from './studySlice';

const getExamDateKey = (ownerId: string) => getOwnerKey(ownerId, 'exam-date');

/** Reads the exam date of `ownerId`, and moves the visitor's date into an account. */
export function loadExamDate(ownerId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const ownerKey = getExamDateKey(ownerId);
    const visitorKey = getExamDateKey(VISITOR_ID);
    const [ownerDate, visitorDate] = await storage.readValues<string | null>([
      ownerKey,
      visitorKey,
    ]);
    if (selectOwnerId(getState()) !== ownerId) return;

    dispatch(examDateChanged(visitorDate ?? ownerDate ?? null));
    if (ownerId !== VISITOR_ID && visitorDate) {
      await dispatch(saveValues({ [ownerKey]: visitorDate, [visitorKey]: null }));
    }
  };
}

export function saveExamDate(examDate: string | null): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(examDateChanged(examDate));
    await dispatch(saveValues({ [getExamDateKey(selectOwnerId(getState()))]: examDate }));
  };
}
