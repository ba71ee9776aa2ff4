import { defineStrings } from './strings';

export const practiceStrings = defineStrings('practice', {
  practice: { zh: '练习', en: 'Practice' },
  questionCount: { zh: '{{count}} 题', en: '{{count}} questions', enSingular: '1 question' },
  masteredOf: { zh: '已掌握 {{mastered}}/{{total}}', en: '{{mastered}} of {{total}} mastered' },

  planMode: { zh: '今日计划', en: "Today's plan" },
  'in-orderMode': { zh: '顺序练习', en: 'In order' },
  randomMode: { zh: '随机练习', en: 'Random' },
  unseenMode: { zh: '未做题', en: 'Unseen' },
  bookmarkedMode: { zh: '收藏的题', en: 'Bookmarked' },
  'most-missedMode': { zh: '最常错的题', en: 'Most missed' },
  changedMode: { zh: '答案已更正', en: 'Corrected answers' },
  wrongMode: { zh: '错题练习', en: 'Wrong answers' },
  readMode: { zh: '背题模式', en: 'Read-through' },
  newMode: { zh: '新题型', en: 'New question types' },
  searchMode: { zh: '搜索结果', en: 'Search results' },
  randomHint: { zh: '每轮 {{count}} 题', en: '{{count}} questions a round' },
  readHint: { zh: '直接看答案和解析，不计对错', en: 'Answers shown, nothing scored' },
  byType: { zh: '按题型', en: 'By type' },
  byKeyPoint: { zh: '按考点', en: 'By key point' },
  byKeyPointHint: { zh: '先看笔记，再练对应的题', en: 'Read a note, then practise its questions' },
  allChapters: { zh: '全部章节', en: 'All chapters' },

  emptyTitle: { zh: '这里没有要练的题', en: 'Nothing to practise here' },
  emptyMessage: {
    zh: '换一种练习方式，或者来一场模拟考试。',
    en: 'Choose another way to practise, or sit a mock exam.',
  },
  noBookmarksMessage: {
    zh: '做题时点一下书签，题目就会收藏到这里。',
    en: 'Tap the bookmark on any question to keep it here.',
  },
  choosePractice: { zh: '选择练习方式', en: 'Choose a practice' },
  keyChanged: {
    zh: '编辑更正了这道题的答案，与你上次学的不同。',
    en: 'The editors have corrected this answer since you learnt it.',
  },
  addedToBook: { zh: '已记入错题本', en: 'In your wrong-answer book' },
  leavingBook: {
    zh: '连对 {{streak}}/{{target}}，再答对即可移出错题本',
    en: '{{streak}} of {{target}} to leave the wrong-answer book',
  },
  leftBook: { zh: '已移出错题本', en: 'Removed from the wrong-answer book' },

  restart: { zh: '重新开始', en: 'Start again' },
  restartTitle: { zh: '从头再练？', en: 'Start again?' },
  restartMessage: {
    zh: '本轮的答题卡会清空，错题本和掌握度不受影响。',
    en: "This round's answer sheet is cleared. Your wrong-answer book and mastery stay.",
  },
  seeSummary: { zh: '查看小结', en: 'See summary' },
  summaryComplete: { zh: '本轮练习完成', en: 'Round complete' },
  summaryPartial: { zh: '练习小结', en: 'So far' },
  accuracy: { zh: '正确率', en: 'right' },
  missedThisRound: { zh: '本轮错题', en: 'Missed this round' },
  continueBlank: { zh: '继续未答的题', en: 'Do the rest' },

  wrongBook: { zh: '错题本', en: 'Wrong-answer book' },
  mostMissed: { zh: '错得最多', en: 'Most missed' },
  mostRecent: { zh: '最近答错', en: 'Most recent' },
  missedCount: { zh: '错 {{count}} 次', en: 'Missed {{count}} times', enSingular: 'Missed once' },
  streakOf: { zh: '连对 {{streak}}/{{target}}', en: '{{streak}} of {{target}} right' },
  lastChoice: { zh: '上次错选：{{choice}}', en: 'You last chose: {{choice}}' },
  drillCount: { zh: '练这 {{count}} 题', en: 'Drill all {{count}}', enSingular: 'Drill it' },
  drillTop: { zh: '最常错 {{count}} 题', en: 'Top {{count}}' },
  wrongBookEmptyTitle: { zh: '错题本是空的', en: 'No wrong answers' },
  wrongBookEmptyMessage: {
    zh: '答错的题会记在这里，连续答对两次后移出。',
    en: 'A question you miss stays here until you get it right twice in a row.',
  },

  search: { zh: '搜索题目', en: 'Search questions' },
  searchPromptTitle: { zh: '在 {{count}} 道题中查找', en: 'Search {{count}} questions' },
  searchPromptMessage: {
    zh: '输入题干或选项里的词，如“失速”“120米”。',
    en: 'Type words from a question or its options, such as stall or 120 m.',
  },
  noMatchesTitle: { zh: '没有找到相关题目', en: 'No matching questions' },
  noMatchesMessage: { zh: '少输几个字，或者换个说法。', en: 'Try fewer or different words.' },

  newQuestionsOf: { zh: '{{year}} 年新题', en: 'New for {{year}}' },
  newQuestionsIntro: {
    zh: '新生效的法规，以及看图、情景等新的考法。',
    en: 'New rules, and new kinds of question such as figures and scenarios.',
  },
  practiseAll: { zh: '全部练习', en: 'Practise all' },
  ruleKind: { zh: '新法规', en: 'New rules' },
  figureKind: { zh: '看图题', en: 'Read a figure' },
  scenarioKind: { zh: '情景题', en: 'Scenarios' },
  drills: { zh: '计算专项', en: 'Calculation drills' },
  drillsIntro: {
    zh: '每题数字都不同，答完给出演算过程。',
    en: 'Fresh numbers every time, with the working shown.',
  },
  drillScore: { zh: '答对 {{correct}}/{{total}}', en: '{{correct}} of {{total}} right' },
  nextDrill: { zh: '再来一题', en: 'Another one' },
});
