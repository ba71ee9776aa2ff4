import { weakMapMemoize } from '@reduxjs/toolkit';
import type { Services } from '../Services';
import { BankRepository } from './BankRepository';
import { ReportOutbox } from './ReportOutbox';
import { StudyLog } from './StudyLog';
import { StudySync } from './StudySync';

/** One set for each store, created on first use so that the first screen loads no exam code. */
export const getExamServices = weakMapMemoize(({ storage, http }: Services) => {
  const studyLog = new StudyLog(storage);
  return {
    bankRepository: new BankRepository(storage, http),
    reportOutbox: new ReportOutbox(storage, http),
    studyLog,
    studySync: new StudySync(studyLog, http),
  };
});
