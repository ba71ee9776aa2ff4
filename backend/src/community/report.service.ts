import {
  createPage,
  getPageOffset,
  type Page,
  type PageQuery,
} from '@hoverbook/core/common/paging';
import type { Post } from '@hoverbook/core/community/post';
import { assertCanReportPost } from '@hoverbook/core/community/post-access';
import { communityRefusals } from '@hoverbook/core/community/refusals';
import {
  hasReachedReportThreshold,
  type QueuedReport,
  type Report,
  type ReportedPost,
  type ReportInput,
  type ReviewDecision,
  STATUS_AFTER_REVIEW,
} from '@hoverbook/core/community/report';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, In, IsNull } from 'typeorm';
import type { Member } from '../http/request-values';
import { Clock } from '../platform/clock';
import { publishNotification } from '../realtime/notifications';
import { lockPost } from './lock-post';
import { PostEntity } from './post.entity';
import { readPost, readPosts } from './read-posts';
import { ReportEntity } from './report.entity';

function convertToReport({ id, postId, reporterId, reason, createdAt }: ReportEntity): Report {
  return { id, postId, reporterId, reason, createdAt: createdAt.toISOString() };
}

async function listOpenReports(manager: EntityManager, postIds: string[]): Promise<QueuedReport[]> {
  const reports = await manager.find(ReportEntity, {
    where: { postId: In(postIds), reviewedRevision: IsNull() },
    order: { createdAt: 'ASC' },
  });
  return reports.map(report => ({ ...convertToReport(report), reportedText: report.reportedText }));
}

async function queuePostForReview(manager: EntityManager, id: string): Promise<void> {
  await manager.update(PostEntity, { id }, { status: 'reported' });
  const event = { event: 'post.hidden', data: { id } } as const;
  await publishNotification(manager, { kind: 'event', event, userIds: 'all' });
}

@Injectable()
export class ReportService {
  constructor(
    private readonly dataSource: DataSource,
    private readonly clock: Clock,
  ) {}

  /** A retry, or a second report while the member's first is open, returns the first. */
  createReport(id: string, reporterId: string, { postId, reason }: ReportInput): Promise<Report> {
    return this.dataSource.transaction(async manager => {
      const post = await lockPost(manager, postId, reporterId);
      assertCanReportPost(post, reporterId);
      const earlierReport = await manager.findOneBy(ReportEntity, [
        { id },
        { postId, reporterId, reviewedRevision: IsNull() },
      ]);
      if (earlierReport) return convertToReport(earlierReport);
      const dismissal = { postId, reporterId, reviewedRevision: post.revision };
      if (await manager.existsBy(ReportEntity, dismissal))
        throw communityRefusals.reportDismissed();

      const report: ReportEntity = {
        id,
        postId: post.id,
        reporterId,
        reason,
        reportedText: post.text,
        reviewedRevision: null,
        createdAt: this.clock.getDate(),
      };
      await manager.insert(ReportEntity, report);
      const openReports = await listOpenReports(manager, [post.id]);
      if (post.status === 'visible' && hasReachedReportThreshold(openReports)) {
        await queuePostForReview(manager, post.id);
      }
      return convertToReport(report);
    });
  }

  /** Oldest post first. Blocks do not apply, so nobody can hide a post from an editor. */
  async listReportedPosts(query: PageQuery, editorId: string): Promise<Page<ReportedPost>> {
    const { manager } = this.dataSource;
    const posts = await readPosts(
      this.dataSource,
      `status = 'reported' ORDER BY created_at, id LIMIT :limit OFFSET :offset`,
      { viewerId: editorId, limit: query.pageSize, offset: getPageOffset(query) },
    );
    const postIds = posts.map(post => post.id);
    const reports = await listOpenReports(manager, postIds);
    const items = posts.map(post => ({
      ...post,
      reports: reports.filter(report => report.postId === post.id),
    }));
    return createPage(query, items, await manager.countBy(PostEntity, { status: 'reported' }));
  }

  async reviewPost(id: string, editor: Member, decision: ReviewDecision): Promise<Post> {
    await this.dataSource.transaction(async manager => {
      const post = await lockPost(manager, id, editor.id);
      if (post.status !== 'reported') throw communityRefusals.notAwaitingReview();
      await manager.update(
        ReportEntity,
        { postId: id, reviewedRevision: IsNull() },
        { reviewedRevision: post.revision },
      );
      await manager.update(PostEntity, { id }, { status: STATUS_AFTER_REVIEW[decision] });
    });
    return readPost(this.dataSource, id, editor);
  }
}
