import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import { contentIdSchema } from '@hoverbook/core/common/schemas';
import {
  type PriceReport,
  type PriceReportQuery,
  priceReportQuerySchema,
  priceReportSchema,
} from '@hoverbook/core/editor/price-reports';
import {
  type QuestionFeedback,
  questionFeedbackSchema,
  type ReportResolution,
  reportResolutionSchema,
} from '@hoverbook/core/editor/question-feedback';
import { type EditorOverview, editorOverviewSchema } from '@hoverbook/core/editor/records';
import { Body, Controller, Get, Param, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { OverviewService } from './overview.service';
import { PriceReportService } from './price-report.service';
import { QuestionFeedbackService } from './question-feedback.service';

@Controller()
export class QueueController {
  constructor(
    private readonly overview: OverviewService,
    private readonly feedback: QuestionFeedbackService,
    private readonly priceReports: PriceReportService,
  ) {}

  @Get('editor/overview')
  @Access('editor')
  @Returns(200, editorOverviewSchema)
  getOverview(): Promise<EditorOverview> {
    return this.overview.getOverview();
  }

  @Get('editor/questions/:id/feedback')
  @Access('editor')
  @Returns(200, questionFeedbackSchema)
  getFeedback(@Param('id', { schema: contentIdSchema }) id: string): Promise<QuestionFeedback> {
    return this.feedback.getFeedback(id);
  }

  @Get('reported-questions')
  @Access('editor')
  @Returns(200, createPageSchema(questionFeedbackSchema))
  listReportedQuestions(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<QuestionFeedback>> {
    return this.feedback.listReportedQuestions(query);
  }

  @Post('question-reports/resolve')
  @Access('editor')
  @Returns(204)
  resolveReports(
    @Body({ schema: reportResolutionSchema }) resolution: ReportResolution,
  ): Promise<void> {
    return this.feedback.resolveReports(resolution.reportIds);
  }

  @Get('purchase-prices')
  @Access('editor')
  @Returns(200, createPageSchema(priceReportSchema))
  listPriceReports(
    @Query({ schema: priceReportQuerySchema }) query: PriceReportQuery,
  ): Promise<Page<PriceReport>> {
    return this.priceReports.listPriceReports(query);
  }
}
