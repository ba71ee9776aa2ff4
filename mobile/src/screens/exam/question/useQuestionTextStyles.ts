import { useAppSelector } from '../../../store/hooks';
import { questionTypography } from '../../../theme/questionTypography';

export function useQuestionTextStyles() {
  return questionTypography[useAppSelector(state => state.studyPreferences.textSize)];
}
