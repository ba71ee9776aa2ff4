import { createSelector } from '@reduxjs/toolkit';
import { selectBank } from './bankSelectors';
import { selectCategory } from './studyPreferencesSlice';

export const selectCategoryKeyPoints = createSelector(
  [selectBank, selectCategory],
  (bank, category) => bank.keyPoints.filter(keyPoint => keyPoint.categories.includes(category)),
);

export const selectCategorySummaries = createSelector(
  [selectBank, selectCategory],
  (bank, category) => bank.summaries.filter(summary => summary.categories.includes(category)),
);
