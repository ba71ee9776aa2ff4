import type { LicenceCategory } from '@hoverbook/core/exam/categories';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectOwnerId } from '../sessionSlice';

interface ChecklistState {
  /** The owner of `checkedKeys`; null until they are first read from storage. */
  ownerId: string | null;
  checkedKeys: string[];
}

const initialState: ChecklistState = { ownerId: null, checkedKeys: [] };

export const checklistSlice = createSlice({
  name: 'checklist',
  initialState,
  reducers: {
    checklistChanged: (_state, action: PayloadAction<ChecklistState>) => action.payload,
  },
});

export const { checklistChanged } = checklistSlice.actions;

/** Includes `category`, because a skill shown on one aircraft or flight mode does not carry over. */
export function getChecklistItemKey(category: LicenceCategory, guideId: string, itemId: string) {
  return `${category}/${guideId}/${itemId}`;
}

export function selectIsChecklistLoaded(state: RootState): boolean {
  return state.checklist.ownerId === selectOwnerId(state);
}

export function selectCheckedKeys(state: RootState): string[] {
  return selectIsChecklistLoaded(state) ? state.checklist.checkedKeys : initialState.checkedKeys;
}
