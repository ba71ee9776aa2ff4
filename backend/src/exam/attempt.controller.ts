import type { Language } from '@hoverbook/core/common/language';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import { attemptSchema } from '@hoverbook/core/exam/attempt';
import {
  createFeedPageSchema,
  type FeedPage,
  type ChangeFeedQuery,
  changeFeedQuerySchema,
} from '@hoverbook/core/exam/change-feed';
import {
  type StudyRecord,
  studyRecordSchema,
  type StudyUpload,
  studyUploadSchema,
  type UploadResult,
  uploadResultSchema,
} from '@hoverbook/core/exam/study-upload';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member, RequestLanguage } from '../http/request-values';
import { AttemptService } from './attempt.service';

@Controller('attempts')
export class AttemptController {
  constructor(private readonly attempts: AttemptService) {}

  @Post()
  @Access('member')
  @Returns(200, uploadResultSchema)
  saveUpload(
    @CurrentMember() member: Member,
    @RequestLanguage() language: Language,
    @Body({ schema: studyUploadSchema }) upload: StudyUpload,
  ): Promise<UploadResult> {
    return this.attempts.saveUpload(member.id, upload, language);
  }

  @Get()
  @Access('member')
  @Returns(200, createPageSchema(attemptSchema))
  listAttempts(
    @CurrentMember() member: Member,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<StudyRecord>> {
    return this.attempts.listAttempts(member.id, query);
  }

  @Get('changes')
  @Access('member')
  @Returns(200, createFeedPageSchema(studyRecordSchema))
  listChanges(
    @CurrentMember() member: Member,
    @Query({ schema: changeFeedQuerySchema }) query: ChangeFeedQuery,
  ): Promise<FeedPage<StudyRecord>> {
    return this.attempts.listChanges(member.id, query);
  }
}
