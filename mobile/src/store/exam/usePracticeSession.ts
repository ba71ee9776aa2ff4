import type { PracticeSession } from '@hoverbook/core/exam/practice-session';
import { useMemo, useRef, useState } from 'react';
import { getCurrentEntryValues, getPositionValues } from '../../services/exam/practiceStorage';
import { useAppDispatch } from '../hooks';
import { saveValues } from '../saveValues';
import type { OpenPractice } from './practiceThunks';
import { recordAnswer } from './studyThunks';

/** An open session and its actions. Each action updates the screen first and then saves. */
export function usePracticeSession({ location, session: initialSession }: OpenPractice) {
  const dispatch = useAppDispatch();
  const [session, setSession] = useState(initialSession);
  // Read by the actions, so that they keep their identity and memoised children do not render.
  const sessionRef = useRef(initialSession);

  const actions = useMemo(() => {
    function updateSession(changes: Partial<PracticeSession>): PracticeSession {
      sessionRef.current = { ...sessionRef.current, ...changes };
      setSession(sessionRef.current);
      return sessionRef.current;
    }

    return {
      showEntry(index: number) {
        void dispatch(saveValues(getPositionValues(location, updateSession({ index }))));
      },
      answerCurrentEntry(selection: number[]) {
        const { index } = sessionRef.current;
        const entries = [...sessionRef.current.entries];
        const entry = entries[index];
        if (!entry || entry.selection) return;
        entries[index] = { ...entry, selection };
        void dispatch(recordAnswer(entry.question, selection));
        void dispatch(saveValues(getCurrentEntryValues(location, updateSession({ entries }))));
      },
      /** The next time this scope opens, it starts a new session. */
      discardSession() {
        void dispatch(saveValues({ [location.key]: null }));
      },
    };
  }, [dispatch, location]);

  return { session, ...actions };
}
