import type { QuestionReportInput } from '@hoverbook/core/exam/question-report';
import { isAxiosError } from 'axios';
import { getExamServices } from '../../services/exam/ExamServices';
import { VISITOR_ID } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { showSaveFailure } from '../saveValues';
import { selectOwnerId, selectUser } from '../sessionSlice';
import { updateBank } from './bankThunks';
import { logUpdated } from './studySlice';

/** A failed request is silent because the next sync repeats it. Any other failure is storage's. */
function handleSyncError(error: unknown): AppThunk {
  return dispatch => {
    if (!isAxiosError(error)) dispatch(showSaveFailure());
  };
}

/** Resolves to whether the sync completed. A visitor has nothing to sync. */
export function syncStudyLog(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const { studySync } = getExamServices(services);
    const user = selectUser(getState());
    if (!user) return true;
    try {
      await studySync.syncLog({
        userId: user.id,
        isSignedIn: () => selectOwnerId(getState()) === user.id,
        onUpdate: update => dispatch(logUpdated(update)),
      });
      return true;
    } catch (error) {
      dispatch(handleSyncError(error));
      return false;
    }
  };
}

function sendQuestionReports(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const { reportOutbox } = getExamServices(services);
    const ownerIds = new Set([VISITOR_ID, selectOwnerId(getState())]);
    try {
      await Promise.all([...ownerIds].map(ownerId => reportOutbox.sendReports(ownerId)));
      return true;
    } catch (error) {
      dispatch(handleSyncError(error));
      return false;
    }
  };
}

/** Resolves to whether the report is stored. It is sent now or at a later sync. */
export function reportQuestion(report: QuestionReportInput): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, services) => {
    const { reportOutbox } = getExamServices(services);
    try {
      await reportOutbox.addReport(selectOwnerId(getState()), report);
    } catch {
      dispatch(showSaveFailure());
      return false;
    }
    void dispatch(sendQuestionReports());
    return true;
  };
}

/** Syncs the log, the reports and the bank. Resolves to whether all of them completed. */
export function syncExamData(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const [isLogSynced, areReportsSent] = await Promise.all([
      dispatch(syncStudyLog()),
      dispatch(sendQuestionReports()),
      dispatch(updateBank()),
    ]);
    return isLogSynced && areReportsSent && getState().bank.updateError === null;
  };
}
