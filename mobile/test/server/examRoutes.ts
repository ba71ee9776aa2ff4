import { randomUUID } from 'node:crypto';
import { resolveLanguage } from '@hoverbook/core/common/language';
import { pageQuerySchema, slicePage } from '@hoverbook/core/common/paging';
import { commonRefusals } from '@hoverbook/core/common/refusal';
import { changeFeedQuerySchema } from '@hoverbook/core/exam/change-feed';
import { collectPredictedIds } from '@hoverbook/core/exam/predicted-paper';
import { questionQuerySchema, questionReferenceSchema } from '@hoverbook/core/exam/question';
import { questionReportInputSchema } from '@hoverbook/core/exam/question-report';
import { createFirstRevision, createNextRevision } from '@hoverbook/core/exam/question-revision';
import { searchQuestions } from '@hoverbook/core/exam/question-search';
import { compareEvents } from '@hoverbook/core/exam/study-event';
import { studyUploadSchema } from '@hoverbook/core/exam/study-upload';
import { gradeUpload } from '@hoverbook/core/exam/upload-grading';
import { findUser, parseBody, parseInput, requireUser, type ServerContext } from './serverContext';

export const FEED_PAGE_SIZE = 400;

function appendRow(rows, fields) {
  rows.push({ cursor: `${rows.length + 1}.${randomUUID()}`, ...fields });
}

function readFeed(rows, request) {
  const { cursor } = parseInput(changeFeedQuerySchema, request.req.query());
  const start = rows.findIndex(row => row.cursor === cursor) + 1;
  const end = Math.min(rows.length, start + FEED_PAGE_SIZE);
  return {
    items: rows.slice(start, end).map(row => row.item),
    nextCursor: rows[end - 1]?.cursor ?? null,
    hasMore: end < rows.length,
    isReset: cursor !== undefined && start === 0,
  };
}

export function addExamRoutes(server: ServerContext) {
  const { app } = server;
  const questions = new Map();
  const questionReports = new Map();
  const publishedRevisions = [];
  // Truncating either array simulates a restore from a backup.
  const contentRows = [];
  const recordRows = [];

  function saveContent(kind: string, id: string, content) {
    appendRow(contentRows, { item: { kind, id, content } });
  }

  /** Creates the question, or revises it with the given fields. */
  function saveQuestion(id: string, fields) {
    const previous = questions.get(id);
    const question = previous
      ? createNextRevision(previous, { ...previous, ...fields })
      : createFirstRevision(id, fields, questions.size + 1);
    const isPublished = question.status === 'published';
    questions.set(id, question);
    if (isPublished) publishedRevisions.push(question);
    saveContent('question', id, isPublished ? question : null);
    return question;
  }

  function getRevision(id: string, revision: number) {
    const question = publishedRevisions.find(item => item.id === id && item.revision === revision);
    if (!question) throw commonRefusals.notFound();
    return question;
  }

  const listRows = (userId: string) => recordRows.filter(row => row.userId === userId);
  const listRecords = (userId: string) => listRows(userId).map(row => row.item);

  app.get('/study-content/changes', request => request.json(readFeed(contentRows, request)));

  app.get('/questions', request => {
    const query = parseInput(questionQuerySchema, request.req.query());
    if (query.status !== 'published' && findUser(server, request)?.role !== 'editor')
      throw commonRefusals.forbidden();
    const papers = contentRows.filter(row => row.item.kind === 'predicted-paper');
    const predictedIds = collectPredictedIds(papers.flatMap(row => row.item.content ?? []));
    const matches = searchQuestions([...questions.values()], query.q ?? '')
      .map(question => ({
        ...question,
        category: query.category ?? question.categories[0],
        isPredicted: predictedIds.has(question.id),
      }))
      .filter(question => question.categories.includes(question.category))
      .filter(question =>
        ['status', 'chapter', 'type', 'yearTag', 'keyPointId', 'isPredicted'].every(
          field => query[field] === undefined || query[field] === question[field],
        ),
      );
    return request.json(slicePage(query, matches));
  });

  app.get('/questions/:id/revisions/:revision', request => {
    const { id, revision } = parseInput(questionReferenceSchema, request.req.param());
    return request.json(getRevision(id, revision));
  });

  app.post('/question-reports', async request => {
    const report = await parseBody(questionReportInputSchema, request);
    getRevision(report.questionId, report.revision);
    questionReports.set(report.id, report);
    return request.body(null, 204);
  });

  app.post('/attempts', async request => {
    const userId = requireUser(server, request).id;
    const upload = await parseBody(studyUploadSchema, request);
    const language = resolveLanguage(request.req.header('accept-language') ?? 'zh');
    const { records, result } = gradeUpload(upload, publishedRevisions, language);
    const storedIds = new Set(listRecords(userId).map(record => record.id));
    for (const item of records) {
      if (!storedIds.has(item.id)) appendRow(recordRows, { userId, item });
      storedIds.add(item.id);
    }
    return request.json(result);
  });

  app.get('/attempts', request => {
    const attempts = listRecords(requireUser(server, request).id)
      .filter(record => record.kind === 'attempt')
      .sort((left, right) => compareEvents(right, left));
    return request.json(slicePage(parseInput(pageQuerySchema, request.req.query()), attempts));
  });

  app.get('/attempts/changes', request =>
    request.json(readFeed(listRows(requireUser(server, request).id), request)),
  );

  return {
    exam: { saveQuestion, saveContent, listRecords, questionReports, contentRows, recordRows },
  };
}
