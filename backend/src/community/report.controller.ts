import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@hoverbook/core/common/paging';
import { type Post as CirclePost, postSchema } from '@hoverbook/core/community/post';
import {
  type Report,
  type ReportedPost,
  reportedPostSchema,
  type ReportInput,
  reportInputSchema,
  reportSchema,
} from '@hoverbook/core/community/report';
import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { Access, Returns } from '../http/access';
import { CurrentMember, type Member, NewResourceId } from '../http/request-values';
import { PostId } from './post.controller';
import { ReportService } from './report.service';

@Controller()
export class ReportController {
  constructor(private readonly reports: ReportService) {}

  @Post('reports')
  @Access('member')
  @Returns(201, reportSchema)
  createReport(
    @NewResourceId() id: string,
    @CurrentMember() member: Member,
    @Body({ schema: reportInputSchema }) input: ReportInput,
  ): Promise<Report> {
    return this.reports.createReport(id, member.id, input);
  }

  @Get('reported-posts')
  @Access('editor')
  @Returns(200, createPageSchema(reportedPostSchema))
  listReportedPosts(
    @Query({ schema: pageQuerySchema }) query: PageQuery,
    @CurrentMember() editor: Member,
  ): Promise<Page<ReportedPost>> {
    return this.reports.listReportedPosts(query, editor.id);
  }

  @Post('posts/:id/restore')
  @Access('editor')
  @Returns(200, postSchema)
  restorePost(@PostId() id: string, @CurrentMember() editor: Member): Promise<CirclePost> {
    return this.reports.reviewPost(id, editor, 'restore');
  }

  @Post('posts/:id/uphold')
  @Access('editor')
  @Returns(200, postSchema)
  upholdReports(@PostId() id: string, @CurrentMember() editor: Member): Promise<CirclePost> {
    return this.reports.reviewPost(id, editor, 'uphold');
  }
}
