import type { Language } from '@hoverbook/core/common/language';
import { DEFAULT_CATEGORY, type LicenceCategory } from '@hoverbook/core/exam/categories';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { getDeviceKey } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { saveValues } from '../saveValues';

const STUDY_PREFERENCES_KEY = getDeviceKey('study-preferences');

export const QUESTION_TEXT_SIZES = ['standard', 'large', 'largest'] as const;
type QuestionTextSize = (typeof QUESTION_TEXT_SIZES)[number];

interface StudyPreferences {
  category: LicenceCategory;
  textSize: QuestionTextSize;
  /** Null follows the app's language. */
  questionLanguage: Language | null;
  advancesWhenCorrect: boolean;
}

const initialState: StudyPreferences = {
  category: DEFAULT_CATEGORY,
  textSize: 'standard',
  questionLanguage: null,
  advancesWhenCorrect: false,
};

export const studyPreferencesSlice = createSlice({
  name: 'studyPreferences',
  initialState,
  reducers: {
    studyPreferencesChanged(state, action: PayloadAction<Partial<StudyPreferences>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: { selectCategory: state => state.category },
});

const { studyPreferencesChanged } = studyPreferencesSlice.actions;
export const { selectCategory } = studyPreferencesSlice.selectors;

export function restoreStudyPreferences(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { storage }) => {
    const stored = await storage.readValue<StudyPreferences>(STUDY_PREFERENCES_KEY);
    dispatch(studyPreferencesChanged(stored ?? {}));
  };
}

export function updateStudyPreferences(changes: Partial<StudyPreferences>): AppThunk {
  return (dispatch, getState) => {
    dispatch(studyPreferencesChanged(changes));
    void dispatch(saveValues({ [STUDY_PREFERENCES_KEY]: getState().studyPreferences }));
  };
}
