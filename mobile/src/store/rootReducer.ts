import { combineSlices } from '@reduxjs/toolkit';
import { api } from './api';
import { circleSlice } from './circle/circleSlice';
import { compareTraySlice } from './catalog/compareTraySlice';
import { environmentSlice } from './environmentSlice';
import { checklistSlice } from './guides/checklistSlice';
import { positionSlice } from './places/positionSlice';
import { bankSlice } from './exam/bankSlice';
import { mockSlice } from './exam/mockSlice';
import { studyPreferencesSlice } from './exam/studyPreferencesSlice';
import { studySlice } from './exam/studySlice';
import { preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';

export const rootReducer = combineSlices(
  // Server data lives in `api`; the slices hold only what the phone owns.
  api,
  checklistSlice,
  bankSlice,
  circleSlice,
  compareTraySlice,
  environmentSlice,
  positionSlice,
  mockSlice,
  preferencesSlice,
  sessionSlice,
  studyPreferencesSlice,
  studySlice,
  toastSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
