import { createPageSchema, type Page } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import {
  type ListedQuestion,
  listedQuestionSchema,
  type Question,
  type QuestionQuery,
  questionQuerySchema,
  type QuestionReference,
  questionReferenceSchema,
  questionSchema,
} from '@hoverbook/core/exam/question';
import {
  type QuestionReportInput,
  questionReportInputSchema,
} from '@hoverbook/core/exam/question-report';
import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member } from '../http/request-values';
import { QuestionService } from './question.service';

@Controller()
export class QuestionController {
  constructor(private readonly questions: QuestionService) {}

  @Get('questions')
  @Access('public')
  @Returns(200, createPageSchema(listedQuestionSchema))
  listQuestions(
    @CurrentMember() member: Member | undefined,
    @Query({ schema: questionQuerySchema }) query: QuestionQuery,
  ): Promise<Page<ListedQuestion>> {
    if (query.status !== 'published' && member?.role !== 'editor') throw commonRefusals.forbidden();
    return this.questions.listQuestions(query);
  }

  @Get('questions/:id/revisions/:revision')
  @Access('public')
  @Returns(200, questionSchema)
  getRevision(
    @Param({ schema: questionReferenceSchema }) reference: QuestionReference,
  ): Promise<Question> {
    return this.questions.getPublishedRevision(reference);
  }

  @Post('question-reports')
  @Access('public')
  @Returns(204)
  createReport(
    @CurrentMember() member: Member | undefined,
    @Body({ schema: questionReportInputSchema }) report: QuestionReportInput,
  ): Promise<void> {
    return this.questions.createReport(report, member?.id ?? null);
  }
}
