import type { Language } from '@hoverbook/core/common/language';
import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import type { FeedPage, ChangeFeedQuery } from '@hoverbook/core/exam/change-feed';
import type { StudyRecord, StudyUpload, UploadResult } from '@hoverbook/core/exam/study-upload';
import { gradeUpload, listUploadReferences } from '@hoverbook/core/exam/upload-grading';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { appendStudyRecords } from './append-study-records';
import { QuestionService } from './question.service';
import { type FeedRow, readFeed } from './read-feed';
import { StudyRecordEntity } from './study-record.entity';

const FEED_PAGE_SIZE = 1000;

@Injectable()
export class AttemptService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly questions: QuestionService,
  ) {}

  async saveUpload(userId: string, upload: StudyUpload, language: Language): Promise<UploadResult> {
    const revisions = await this.questions.findPublishedRevisions(listUploadReferences(upload));
    const { records, result } = gradeUpload(upload, revisions, language);
    await this.dataSource.transaction(manager => appendStudyRecords(manager, userId, records));
    return result;
  }

  async listAttempts(userId: string, query: PageQuery): Promise<Page<StudyRecord>> {
    const [rows, total] = await this.dataSource.manager.findAndCount(StudyRecordEntity, {
      where: { userId, kind: 'attempt' },
      order: { logicalTime: 'DESC', id: 'DESC' },
      skip: getPageOffset(query),
      take: query.pageSize,
    });
    const attempts = rows.map(row => row.content);
    return createPage(query, attempts, total);
  }

  async listChanges(userId: string, { cursor }: ChangeFeedQuery): Promise<FeedPage<StudyRecord>> {
    const page = await readFeed(cursor, FEED_PAGE_SIZE, (minSequence, limit) =>
      this.dataSource.query<(FeedRow & { content: StudyRecord })[]>(
        `SELECT sequence, token, content FROM study_records
         WHERE user_id = $1 AND sequence >= $2 ORDER BY sequence LIMIT $3`,
        [userId, minSequence, limit],
      ),
    );
    return { ...page, items: page.items.map(row => row.content) };
  }
}
