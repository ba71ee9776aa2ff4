import type { AxiosInstance } from 'axios';
import type { JsonStorage } from '../JsonStorage';
import { BankRepository } from './BankRepository';
import { ReportOutbox } from './ReportOutbox';
import { StudyLog } from './StudyLog';
import { StudySync } from './StudySync';

export function createExamServices(storage: JsonStorage, http: AxiosInstance) {
  const studyLog = new StudyLog(storage);
  return {
    bankRepository: new BankRepository(storage, http),
    reportOutbox: new ReportOutbox(storage, http),
    studyLog,
    studySync: new StudySync(studyLog, http),
  };
}
export type ExamServices = ReturnType<typeof createExamServices>;
