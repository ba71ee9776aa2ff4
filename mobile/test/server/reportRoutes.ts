import { pageQuerySchema, slicePage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { assertCanReportPost } from '@hoverbook/core/community/post-access';
import { communityRefusals } from '@hoverbook/core/community/refusals';
import {
  hasReachedReportThreshold,
  queuedReportSchema,
  reportInputSchema,
  reportSchema,
  STATUS_AFTER_REVIEW,
} from '@hoverbook/core/community/report';
import { type CircleState, getNewResourceId } from './circleState';
import { parseBody, parseInput, requireUser, type ServerContext } from './serverContext';

export function addReportRoutes(server: ServerContext, circle: CircleState) {
  const listReports = (post, reviewedRevision = null) =>
    circle.reports.filter(
      report => report.postId === post.id && report.reviewedRevision === reviewedRevision,
    );

  function requireEditor(request) {
    const user = requireUser(server, request);
    if (user.role !== 'editor') throw commonRefusals.forbidden();
    return user;
  }

  server.app.post('/reports', async request => {
    const user = requireUser(server, request);
    const input = await parseBody(reportInputSchema, request);
    const post = circle.requirePost(input.postId);
    const isOwnReport = report => report.reporterId === user.id;
    assertCanReportPost(post, user.id);
    if (listReports(post, post.revision).some(isOwnReport))
      throw communityRefusals.reportDismissed();

    if (!listReports(post).some(isOwnReport)) {
      circle.reports.push({
        ...input,
        id: getNewResourceId(request, user),
        reporterId: user.id,
        reportedText: post.text,
        reviewedRevision: null,
        createdAt: circle.createTimestamp(),
      });
    }
    if (hasReachedReportThreshold(listReports(post))) post.status = 'reported';
    return request.json(reportSchema.parse(listReports(post).find(isOwnReport)), 201);
  });

  server.app.get('/reported-posts', request => {
    const editor = requireEditor(request);
    const posts = circle.posts
      .filter(post => post.status === 'reported')
      .reverse()
      .map(post => ({
        ...circle.serializePost(post, editor),
        reports: queuedReportSchema.array().parse(listReports(post)),
      }));
    return request.json(slicePage(parseInput(pageQuerySchema, request.req.query()), posts));
  });

  for (const [decision, status] of Object.entries(STATUS_AFTER_REVIEW)) {
    server.app.post(`/posts/:id/${decision}`, request => {
      const editor = requireEditor(request);
      const post = circle.requirePost(request.req.param('id'));
      if (post.status !== 'reported') throw communityRefusals.notAwaitingReview();
      for (const report of listReports(post)) report.reviewedRevision = post.revision;
      post.status = status;
      return request.json(circle.serializePost(post, editor));
    });
  }
}
