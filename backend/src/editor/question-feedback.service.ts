import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import {
  MAX_LISTED_REPORTS,
  type OpenReport,
  type QuestionFeedback,
} from '@hoverbook/core/editor/question-feedback';
import type { Question } from '@hoverbook/core/exam/question';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, IsNull } from 'typeorm';
import { QuestionReportEntity } from '../exam/question-report.entity';
import { QuestionEntity } from '../exam/question.entity';
import { Clock } from '../platform/clock';

// Only a member's first answer counts: later ones repeat the key that the app has shown them.
const SELECTION_COUNTS_SQL = `
  WITH answers AS (
    SELECT user_id, logical_time, content -> 'revision' AS revision, content -> 'selection' AS selection
    FROM study_records WHERE kind = 'answer' AND question_id = $1
    UNION ALL
    SELECT user_id, logical_time, content -> 'revisions' -> (entry.number::integer - 1),
      content -> 'answers' -> (entry.number::integer - 1)
    FROM study_records,
      jsonb_array_elements_text(content -> 'questionIds') WITH ORDINALITY AS entry (id, number)
    WHERE kind = 'attempt' AND content -> 'questionIds' ? $1 AND entry.id = $1
  ), first_answers AS (
    SELECT DISTINCT ON (user_id) selection FROM answers
    WHERE selection <> '[]' AND revision::integer IN (
      SELECT revision FROM study_revisions
      WHERE kind = 'question' AND item_id = $1 AND content -> 'options' = $2::jsonb)
    ORDER BY user_id, logical_time
  )
  SELECT selection, count(*) FROM first_answers GROUP BY selection`;

interface SelectionCount {
  selection: number[];
  count: number;
}

const sumCounts = (rows: SelectionCount[]) => rows.reduce((sum, row) => sum + row.count, 0);

@Injectable()
export class QuestionFeedbackService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async getFeedback(questionId: string): Promise<QuestionFeedback> {
    const row = await this.dataSource.manager.findOneBy(QuestionEntity, { id: questionId });
    if (!row) throw commonRefusals.notFound();
    return {
      question: row.content,
      reports: await this.listOpenReports(questionId),
      ...(await this.countSelections(row.content)),
    };
  }

  /** The most reported questions first, then those that have waited longest. */
  async listReportedQuestions(query: PageQuery): Promise<Page<QuestionFeedback>> {
    const rows = await this.dataSource.query<{ id: string }[]>(
      `SELECT question_id AS id FROM question_reports WHERE resolved_at IS NULL
       GROUP BY question_id ORDER BY count(*) DESC, min(created_at), question_id
       LIMIT $1 OFFSET $2`,
      [query.pageSize, getPageOffset(query)],
    );
    // In sequence, so that one request does not occupy the whole connection pool.
    const items: QuestionFeedback[] = [];
    for (const { id } of rows) items.push(await this.getFeedback(id));
    return createPage(query, items, await this.countReportedQuestions());
  }

  async countReportedQuestions(): Promise<number> {
    const [{ count }] = await this.dataSource.query<[{ count: number }]>(
      'SELECT count(DISTINCT question_id) FROM question_reports WHERE resolved_at IS NULL',
    );
    return count;
  }

  async resolveReports(reportIds: string[]): Promise<void> {
    await this.dataSource.manager.update(
      QuestionReportEntity,
      { id: Any(reportIds), resolvedAt: IsNull() },
      { resolvedAt: this.clock.getDate() },
    );
  }

  private async listOpenReports(questionId: string): Promise<OpenReport[]> {
    const reports = await this.dataSource.manager.find(QuestionReportEntity, {
      select: { id: true, revision: true, reason: true, text: true, createdAt: true },
      where: { questionId, resolvedAt: IsNull() },
      order: { createdAt: 'DESC', id: 'ASC' },
      take: MAX_LISTED_REPORTS,
    });
    return reports.map(report => ({ ...report, createdAt: report.createdAt.toISOString() }));
  }

  private async countSelections({ id, options }: Question) {
    const parameters = [id, JSON.stringify(options)];
    const rows = await this.dataSource.query<SelectionCount[]>(SELECTION_COUNTS_SQL, parameters);
    return {
      candidateCount: sumCounts(rows),
      optionCounts: options.map((_, optionIndex) =>
        sumCounts(rows.filter(row => row.selection.includes(optionIndex))),
      ),
    };
  }
}
