import { getCategoryGuides } from '@hoverbook/core/exam/guide';
import { createSelector } from '@reduxjs/toolkit';
import { selectBank } from '../exam/bankSelectors';
import { selectCategory } from '../exam/studyPreferencesSlice';
import { getChecklistItemKey, selectCheckedKeys } from './checklistSlice';

/** The guides of the chosen category, with the current owner's checklist state. */
export const selectTrackedGuides = createSelector(
  [selectBank, selectCategory, selectCheckedKeys],
  (bank, category, checkedKeys) =>
    getCategoryGuides(bank.guides, category).map(guide => {
      const checklist = guide.checklist.map(({ id, text }) => {
        const key = getChecklistItemKey(category, guide.id, id);
        return { key, text, isChecked: checkedKeys.includes(key) };
      });
      return { ...guide, checklist, checkedCount: checklist.filter(item => item.isChecked).length };
    }),
);

export type TrackedGuide = ReturnType<typeof selectTrackedGuides>[number];
