import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import {
  createFeedPageSchema,
  type FeedPage,
  type ChangeFeedQuery,
  changeFeedQuerySchema,
} from '@hoverbook/core/exam/change-feed';
import { type PaperRule, paperRuleSchema } from '@hoverbook/core/exam/paper-rule';
import { type StudyChange, studyChangeSchema } from '@hoverbook/core/exam/study-content';
import { Controller, Get, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { StudyContentService } from './study-content.service';

@Controller()
export class StudyContentController {
  constructor(private readonly studyContent: StudyContentService) {}

  @Get('study-content/changes')
  @Access('public')
  @Returns(200, createFeedPageSchema(studyChangeSchema))
  listChanges(
    @Query({ schema: changeFeedQuerySchema }) query: ChangeFeedQuery,
  ): Promise<FeedPage<StudyChange>> {
    return this.studyContent.listChanges(query);
  }

  @Get('paper-rules')
  @Access('public')
  @Returns(200, createPageSchema(paperRuleSchema))
  listPaperRules(@Query({ schema: pageQuerySchema }) query: PageQuery): Promise<Page<PaperRule>> {
    return this.studyContent.listPaperRules(query);
  }
}
