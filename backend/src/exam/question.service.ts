import type { Page } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import type {
  ListedQuestion,
  Question,
  QuestionQuery,
  QuestionReference,
} from '@hoverbook/core/exam/question';
import type { QuestionReportInput } from '@hoverbook/core/exam/question-report';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { runPageQuery } from '../database/page-query';
import { Clock } from '../platform/clock';
import { QuestionReportEntity } from './question-report.entity';
import { createQuestionListSql } from './question-sql';

@Injectable()
export class QuestionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listQuestions(query: QuestionQuery): Promise<Page<ListedQuestion>> {
    const page = await runPageQuery<{ content: Question; isPredicted: boolean }>(
      this.dataSource,
      query,
      createQuestionListSql(query),
    );
    const items = page.items.map(({ content, isPredicted }) => ({
      ...content,
      category: query.category ?? content.categories[0]!,
      isPredicted,
    }));
    return { ...page, items };
  }

  /** Those of the revisions that were published, whatever became of their questions since. */
  async findPublishedRevisions(references: QuestionReference[]): Promise<Question[]> {
    const rows: { content: Question }[] = await this.dataSource.query(
      `SELECT content FROM study_revisions
       WHERE kind = 'question' AND content ->> 'status' = 'published'
         AND (item_id, revision) IN (SELECT * FROM unnest($1::text[], $2::integer[]))`,
      [references.map(({ id }) => id), references.map(({ revision }) => revision)],
    );
    return rows.map(row => row.content);
  }

  async getPublishedRevision(reference: QuestionReference): Promise<Question> {
    const [question] = await this.findPublishedRevisions([reference]);
    if (!question) throw commonRefusals.notFound();
    return question;
  }

  async createReport(report: QuestionReportInput, reporterId: string | null): Promise<void> {
    await this.getPublishedRevision({ id: report.questionId, revision: report.revision });
    await this.dataSource
      .createQueryBuilder()
      .insert()
      .into(QuestionReportEntity)
      .values({ ...report, reporterId, createdAt: this.clock.getDate() })
      .orIgnore()
      .execute();
  }
}
