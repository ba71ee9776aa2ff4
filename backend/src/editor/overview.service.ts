import type { EditorOverview, RecordQuery } from '@hoverbook/core/editor/records';
import { type Resource, RESOURCES } from '@hoverbook/core/editor/resources';
import { Injectable } from '@nestjs/common';
import { ModuleRef } from '@nestjs/core';
import { DataSource } from 'typeorm';
import { PostEntity } from '../community/post.entity';
import { QuestionEntity } from '../exam/question.entity';
import { QuestionFeedbackService } from './question-feedback.service';
import type { RecordStore } from './record-store';
import { RECORD_STORES } from './stores/record-stores';

const COUNT_QUERY: RecordQuery = { page: 1, pageSize: 1, q: '', status: 'published' };

@Injectable()
export class OverviewService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly moduleRef: ModuleRef,
    private readonly feedback: QuestionFeedbackService,
  ) {}

  async getOverview(): Promise<EditorOverview> {
    const { manager } = this.dataSource;
    const countEntries = await Promise.all(
      RESOURCES.map(async resource => [resource, await this.countRecords(resource)]),
    );
    return {
      reportedPostCount: await manager.countBy(PostEntity, { status: 'reported' }),
      reportedQuestionCount: await this.feedback.countReportedQuestions(),
      draftCount: await manager.countBy(QuestionEntity, { status: 'draft' }),
      recordCounts: Object.fromEntries(countEntries),
    };
  }

  private async countRecords(resource: Resource): Promise<number> {
    const store = this.moduleRef.get<RecordStore<unknown>>(RECORD_STORES[resource]);
    const { total } = await store.listSummaries(COUNT_QUERY);
    return total;
  }
}
