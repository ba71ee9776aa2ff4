import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@hoverbook/core/common/time';
import { LICENCE_CATEGORIES } from '@hoverbook/core/exam/categories';
import { type Question, questionInputSchema } from '@hoverbook/core/exam/question';
import type { QuestionReportInput } from '@hoverbook/core/exam/question-report';
import { isCorrectSelection } from '@hoverbook/core/exam/scoring';
import { appendStudyRecords } from '../../backend/src/exam/append-study-records';
import { QuestionReportEntity } from '../../backend/src/exam/question-report.entity';
import { QuestionEntity } from '../../backend/src/exam/question.entity';
import { saveQuestions } from '../../backend/src/exam/save-questions';
import { TEST_LOGINS } from '../test-logins';
import type { DemoContext } from './seed-demo-data';

const REPORTS_BY_QUESTION_ID: Record<string, Pick<QuestionReportInput, 'reason' | 'text'>[]> = {
  'law-airspace-08': [
    { reason: 'wrong-key', text: '培训机构发的题库里答案不一样，麻烦核对一下。' },
    { reason: 'outdated', text: '' },
  ],
  'systems-navigation-06': [{ reason: 'unclear', text: '有两个选项看起来都说得通。' }],
  'law-penalties-03': [{ reason: 'typo', text: 'Could the English wording be simpler?' }],
};

const DRAFTS = [
  {
    chapter: 'systems',
    type: 'single',
    stem: '一块6S锂聚合物电池的标称电压是（　）。',
    options: ['14.8伏', '22.2伏', '25.2伏'],
    answer: [1],
    explanation: '单片标称电压为3.7伏，6片串联为22.2伏。25.2伏是满电电压。',
    en: {
      stem: 'What is the nominal voltage of a 6S LiPo battery?',
      options: ['14.8 V', '22.2 V', '25.2 V'],
      explanation: 'Six cells of 3.7 V in series give 22.2 V. A full battery reads 25.2 V.',
    },
  },
  {
    chapter: 'weather',
    type: 'judge',
    stem: '气压不变时，气温越高，空气密度越大。',
    options: ['正确', '错误'],
    answer: [1],
  },
];

/** Two in three fictional members answer correctly. The test logins' own progress stays empty. */
async function seedAnswers({ manager, users, nowMs }: DemoContext, question: Question) {
  for (const [index, user] of users.slice(TEST_LOGINS.length).entries()) {
    const selection = index % 3 === 0 ? [(index / 3) % question.options.length] : question.answer;
    await appendStudyRecords(manager, user.id, [
      {
        kind: 'answer',
        id: randomUUID(),
        timeMs: nowMs,
        logicalTime: nowMs,
        questionId: question.id,
        revision: question.revision,
        selection,
        isCorrect: isCorrectSelection(question, selection),
      },
    ]);
  }
}

export async function seedDemoEditorQueues(context: DemoContext): Promise<void> {
  const { manager, nowMs } = context;
  for (const [questionId, reports] of Object.entries(REPORTS_BY_QUESTION_ID)) {
    const { content: question } = await manager.findOneByOrFail(QuestionEntity, { id: questionId });
    await seedAnswers(context, question);
    const rows = reports.map((report, index) => ({
      ...report,
      id: randomUUID(),
      questionId,
      revision: question.revision,
      createdAt: new Date(nowMs - (index + 1) * 5 * HOUR_MS),
    }));
    await manager.insert(QuestionReportEntity, rows);
  }

  const draftFields = { status: 'draft', categories: LICENCE_CATEGORIES, yearTag: 2026 };
  const drafts = DRAFTS.map(fields => ({
    id: randomUUID(),
    content: questionInputSchema.parse({ ...fields, ...draftFields }),
  }));
  await saveQuestions(manager, drafts);
}
