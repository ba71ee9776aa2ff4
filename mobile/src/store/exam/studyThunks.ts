import { applyEvent } from '@hoverbook/core/exam/apply-event';
import { getProgressId } from '@hoverbook/core/exam/progress';
import type { Question } from '@hoverbook/core/exam/question';
import { isCorrectSelection } from '@hoverbook/core/exam/scoring';
import {
  advanceLogicalTime,
  type EventStamp,
  type StudyEvent,
} from '@hoverbook/core/exam/study-event';
import { v4 as createUuid } from 'uuid';
import { getExamServices } from '../../services/exam/ExamServices';
import { VISITOR_ID } from '../../services/storageKeys';
import type { AppThunk } from '../createAppStore';
import { showSaveFailure } from '../saveValues';
import { selectOwnerId } from '../sessionSlice';
import { loadExamDate } from './examDateThunks';
import { eventRecorded, logLoaded, logUpdated, selectGetProgress } from './studySlice';

type Unstamped<Event> = Event extends StudyEvent ? Omit<Event, keyof EventStamp> : never;

/** Loads the current owner's log. A member first takes over whatever the visitor has done. */
export function loadStudyLog(): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { studyLog } = getExamServices(services);
    const ownerId = selectOwnerId(getState());
    if (ownerId !== VISITOR_ID) {
      await studyLog.moveVisitorRecords(ownerId).catch(() => dispatch(showSaveFailure()));
    }
    await dispatch(loadExamDate(ownerId));
    const update = await studyLog.loadState(ownerId);
    if (selectOwnerId(getState()) === ownerId) dispatch(logLoaded(update));
  };
}

export function recordEvent(fields: Unstamped<StudyEvent>): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    const { device } = services;
    const { studyLog } = getExamServices(services);
    const timeMs = device.getTimeMs();
    const logicalTime = advanceLogicalTime(getState().study.logicalTime, timeMs);
    const event = { ...fields, id: createUuid(), timeMs, logicalTime };
    const progressId = getProgressId(event);
    const progress = applyEvent(selectGetProgress(getState())(progressId), event);
    dispatch(eventRecorded({ progress: [[progressId, progress]], logicalTime }));
    try {
      dispatch(logUpdated(await studyLog.addEvent(selectOwnerId(getState()), event)));
    } catch {
      dispatch(showSaveFailure());
    }
  };
}

export function recordAnswer(question: Question, selection: number[]): AppThunk<Promise<void>> {
  return recordEvent({
    kind: 'answer',
    questionId: question.id,
    revision: question.revision,
    selection,
    isCorrect: isCorrectSelection(question, selection),
  });
}
