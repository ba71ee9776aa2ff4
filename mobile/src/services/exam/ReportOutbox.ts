import type { QuestionReportInput } from '@hoverbook/core/exam/question-report';
import type { AxiosInstance } from 'axios';
import type { JsonStorage } from '../JsonStorage';
import { SerialQueue } from '../SerialQueue';
import { getOwnerKey } from '../storageKeys';

const getReportsKey = (ownerId: string) => getOwnerKey(ownerId, 'question-reports');

// A 404 means that the server no longer has the revision, so a retry could never succeed.
const isFinalStatus = (status: number) => status === 204 || status === 404;

/** Question reports are stored first and sent when there is a network. */
export class ReportOutbox {
  private readonly queue = new SerialQueue();

  constructor(
    private readonly storage: JsonStorage,
    private readonly http: AxiosInstance,
  ) {}

  addReport(ownerId: string, report: QuestionReportInput): Promise<void> {
    return this.updateReports(ownerId, reports => [...reports, report]);
  }

  async sendReports(ownerId: string): Promise<void> {
    const reports = await this.readReports(ownerId);
    await Promise.all(
      reports.map(async report => {
        await this.http.post('/question-reports', report, { validateStatus: isFinalStatus });
        await this.updateReports(ownerId, queued => queued.filter(({ id }) => id !== report.id));
      }),
    );
  }

  private async readReports(ownerId: string): Promise<QuestionReportInput[]> {
    return (await this.storage.readValue<QuestionReportInput[]>(getReportsKey(ownerId))) ?? [];
  }

  private updateReports(
    ownerId: string,
    transform: (reports: QuestionReportInput[]) => QuestionReportInput[],
  ): Promise<void> {
    return this.queue.runTask(async () => {
      await this.storage.writeValues({
        [getReportsKey(ownerId)]: transform(await this.readReports(ownerId)),
      });
    });
  }
}
