import { isAxiosError } from 'axios';
import { convertToApiError } from '../../services/apiError';
import { getExamServices } from '../../services/exam/ExamServices';
import type { AppThunk } from '../createAppStore';
import { showSaveFailure } from '../saveValues';
import { selectIsBankLoaded } from './bankSelectors';
import { bankLoaded, updateErrorChanged } from './bankSlice';

export function restoreBank(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    if (selectIsBankLoaded(getState())) return;
    const { bankRepository } = getExamServices(services);
    const bank = await bankRepository.loadBank();
    if (bank) dispatch(bankLoaded(bank));
  };
}

/** After a failure the current bank stays in use. */
export function updateBank(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { bankRepository } = getExamServices(services);
    dispatch(updateErrorChanged(null));
    try {
      dispatch(bankLoaded(await bankRepository.updateBank()));
    } catch (error) {
      if (!isAxiosError(error)) dispatch(showSaveFailure());
      dispatch(updateErrorChanged(isAxiosError(error) ? convertToApiError(error) : error));
    }
  };
}
