import { defineStrings } from './strings';

export const examHomeStrings = defineStrings({
  restoreFailedTitle: { zh: '学习数据读取失败', en: 'Your study data could not be read' },
  restoreFailedMessage: {
    zh: '请重试。如果仍然失败，请重启手机。',
    en: 'Try again. If it keeps failing, restart your phone.',
  },
  firstDownloadHint: {
    zh: '题库只需联网下载一次，之后练习和模拟考试都能离线使用。',
    en: 'The question bank downloads once. After that, practice and mock exams work offline.',
  },

  licence: { zh: '报考执照', en: 'Your licence' },
  aircraft: { zh: '机型', en: 'Aircraft' },
  level: { zh: '等级', en: 'Level' },
  licenceHint: {
    zh: '共 {{count}} 题。各类别的公共题目，进度通用。',
    en: '{{count}} questions. Progress on shared questions carries over.',
  },

  remaining: { zh: '还剩 {{count}} 题', en: '{{count}} to go' },
  reviewCount: { zh: '复习 {{count}} 题', en: '{{count}} to review' },
  unseenCount: {
    zh: '新学 {{count}} 题',
    en: '{{count}} new questions',
    enSingular: '1 new question',
  },
  planDone: { zh: '已完成', en: 'All done' },
  answeredToday: { zh: '今天已练 {{count}} 题', en: '{{count}} done today' },
  daysToExam: {
    zh: '距考试 {{count}} 天',
    en: 'Exam in {{count}} days',
    enSingular: 'Exam tomorrow',
  },
  examToday: { zh: '今天考试', en: 'Exam today' },
  setExamDate: { zh: '设置考试日期', en: 'Set exam date' },
  start: { zh: '开始学习', en: 'Start studying' },
  continue: { zh: '继续学习', en: 'Continue' },
  studyPlan: { zh: '按计划练习', en: "Study today's plan" },
  predicted: { zh: '预测分', en: 'Predicted' },
  noEstimate: { zh: '暂无预测', en: 'No estimate' },

  changedTitle: {
    zh: '{{count}} 道题的答案已更正',
    en: '{{count}} answers were corrected',
    enSingular: '1 answer was corrected',
  },
  changedMessage: {
    zh: '你学过的是旧答案，请再做一遍。',
    en: 'You learnt the old version, so try again.',
  },
  changedAction: { zh: '现在重做', en: 'Answer again' },

  mockRule: { zh: '{{count}} 题 · {{minutes}} 分钟', en: '{{count}} in {{minutes}} minutes' },
  wrongBookHint: { zh: '连对两次即移出', en: 'Right twice to clear' },
  paperCount: { zh: '{{count}} 套', en: '{{count}} papers', enSingular: '1 paper' },
  newCount: { zh: '{{year}} 年 · {{count}} 题', en: '{{count}} for {{year}}' },
  keyPoints: { zh: '考点笔记', en: 'Key points' },
  keyPointCount: { zh: '{{count}} 篇 · 考前速记', en: '{{count}} notes' },
  guides: { zh: '实操指南', en: 'Practical guides' },
  guideCount: { zh: '{{count}} 篇 · 步骤与容差', en: '{{count}} guides' },
  byChapter: { zh: '章节练习', en: 'Practice' },
  moreWays: { zh: '更多方式', en: 'More ways' },
  lastScore: { zh: '上次 {{score}} 分', en: 'Last score {{score}}' },
  findSchool: { zh: '找培训机构', en: 'Find a training school' },

  planTitle: { zh: '计划与预测', en: 'Plan and readiness' },
  readiness: { zh: '下次模考预测', en: 'Your next mock exam' },
  rangeHint: {
    zh: '成绩约有八成把握落在这个区间。刚看过的题再答一遍不会提高预测分。',
    en: 'About 8 times in 10, the score falls in this range. Repeating a question you have just seen does not raise it.',
  },
  likely: { zh: '有望合格', en: 'Likely to pass' },
  borderline: { zh: '接近合格线', en: 'Borderline' },
  unlikely: { zh: '还需努力', en: 'Not there yet' },
  againstMark: { zh: '{{format}}合格线 {{score}} 分', en: '{{format}}: pass mark {{score}}' },
  tooEarly: { zh: '练得还不够，暂时无法预测', en: 'Too early to say' },
  tooFewAnswers: {
    zh: '再答 {{count}} 道没见过的题，就能估算你的成绩。',
    en: 'Answer {{count}} more unseen questions to get an estimate.',
    enSingular: 'Answer 1 more unseen question to get an estimate.',
  },
  tooFewChapters: {
    zh: '在下面这些章节各练几题，就能估算你的成绩。',
    en: 'Answer a few questions in each of these chapters to get an estimate.',
  },
  weakest: { zh: '最薄弱的章节', en: 'Weakest chapters' },
  expectedScore: { zh: '预计 {{score}}%', en: 'About {{score}}%' },
  due: { zh: '到期复习', en: 'Due' },
  weak: { zh: '错题巩固', en: 'Weak' },
  unseen: { zh: '新题', en: 'New' },
  doneToday: { zh: '今日已练', en: 'Done today' },
  examDate: { zh: '考试日期', en: 'Exam date' },
  examDateHint: {
    zh: '可不填。填了以后，每天的题量会保证考前学完，并留出复习时间。',
    en: 'Optional. With a date, each day is paced to finish the bank with time left to revise.',
  },
  clearExamDate: { zh: '清除日期', en: 'Clear the date' },
});
