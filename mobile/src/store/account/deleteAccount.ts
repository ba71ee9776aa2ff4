import { isAxiosError } from 'axios';
import { convertToApiError } from '../../services/apiError';
import { getExamServices } from '../../services/exam/ExamServices';
import { createTokenConfig } from '../../services/httpClient';
import { getOwnerKey } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { discardOwnedMock } from '../exam/mockThunks';
import { accountDeletionChanged } from '../sessionSlice';
import { clearSession } from '../sessionThunks';

/** When the response is lost, a 401 for the same token shows that the deletion was committed. */
function requestDeletion(): AppThunk<Promise<void>> {
  return async (_dispatch, getState, { http }) => {
    const config = createTokenConfig(getState().session.token);
    const checkTokenRevoked = () =>
      http.get('/me', config).then(
        () => false,
        error => isAxiosError(error) && error.response?.status === 401,
      );
    try {
      await http.delete('/me', config);
    } catch (error) {
      const apiError = convertToApiError(error);
      const isCommitted = apiError.status === null && (await checkTokenRevoked());
      if (!isCommitted) throw apiError;
    }
  };
}

/** Deletes the account on the server, then everything that this device holds for it. */
export function deleteAccount(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const { storage } = services;
    const { studyLog } = getExamServices(services);
    dispatch(accountDeletionChanged(true));
    try {
      await dispatch(requestDeletion());
      await dispatch(clearSession());
      await dispatch(discardOwnedMock(userId));
      await studyLog.eraseLog(userId);
      await storage.removeByPrefix(getOwnerKey(userId, ''));
    } finally {
      dispatch(accountDeletionChanged(false));
    }
  };
}
