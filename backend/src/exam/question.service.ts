import { createPage, getPageOffset, type Page } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { collectPredictedIds } from '@hoverbook/core/exam/predicted-paper';
import type {
  ListedQuestion,
  Question,
  QuestionQuery,
  QuestionReference,
} from '@hoverbook/core/exam/question';
import type { QuestionReportInput } from '@hoverbook/core/exam/question-report';
import { splitSearchTerms } from '@hoverbook/core/exam/question-search';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, Not } from 'typeorm';
import { Clock } from '../platform/clock';
import { QuestionReportEntity } from './question-report.entity';
import { QuestionEntity } from './question.entity';
import { findCurrentRevisions } from './study-revisions';

const EQUALITY_FILTERS = ['status', 'chapter', 'type', 'yearTag', 'keyPointId'] as const;

@Injectable()
export class QuestionService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  async listQuestions(query: QuestionQuery): Promise<Page<ListedQuestion>> {
    const papers = await findCurrentRevisions(this.dataSource.manager, 'predicted-paper');
    const predictedIds = collectPredictedIds(papers.flatMap(({ content }) => content ?? []));
    const [rows, total] = await this.createFilteredQuery(query, [...predictedIds])
      .orderBy('question.sortOrder')
      .offset(getPageOffset(query))
      .limit(query.pageSize)
      .getManyAndCount();
    const items = rows.map(({ content }) => ({
      ...content,
      category: query.category ?? content.categories[0]!,
      isPredicted: predictedIds.has(content.id),
    }));
    return createPage(query, items, total);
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

  private createFilteredQuery(query: QuestionQuery, predictedIds: string[]) {
    const builder = this.dataSource.createQueryBuilder(QuestionEntity, 'question');
    for (const field of EQUALITY_FILTERS) {
      if (query[field] !== undefined) builder.andWhere({ [field]: query[field] });
    }
    if (query.category) {
      builder.andWhere('question.categories ? :category', { category: query.category });
    }
    if (query.isPredicted !== undefined) {
      builder.andWhere({ id: query.isPredicted ? Any(predictedIds) : Not(Any(predictedIds)) });
    }
    splitSearchTerms(query.q ?? '').forEach((term, index) => {
      builder.andWhere(`strpos(question.searchText, :term${index}) > 0`, {
        [`term${index}`]: term,
      });
    });
    return builder;
  }
}
