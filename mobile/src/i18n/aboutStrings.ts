import { defineStrings } from './strings';

export const aboutStrings = defineStrings({
  tagline: { zh: '考证、选机、约飞', en: 'Pass the exam, choose a drone, fly together' },
  version: { zh: '版本 {{version}}', en: 'Version {{version}}' },
  contentSection: { zh: '关于内容', en: 'About the content' },
  authorship: { zh: '由 AI 模型编写', en: 'Written by AI models' },
  authorshipDetail: {
    zh: '内置的题目、考点笔记和文章均由 AI 模型编写，题目另经模型核对，仍可能有误。',
    en: 'The built-in questions, notes and articles are model-written, and the questions are model-checked. They may contain mistakes.',
  },
  bank: { zh: '不是民航局官方题库', en: "Not CAAC's question bank" },
  bankDetail: {
    zh: '题目为原创练习题。飞手册与中国民用航空局无关。',
    en: 'These are original practice questions. Hoverbook has no connection with CAAC.',
  },
  law: { zh: '法规截至 2027 年 1 月', en: 'The law as read to January 2027' },
  lawDetail: {
    zh: '飞行或报考前，请以现行规定为准。',
    en: 'Check the current rules before you fly or sit the exam.',
  },
  pictures: { zh: '图片为示意图', en: 'Pictures are illustrations' },
  picturesDetail: {
    zh: '内置的机型图片由程序绘制，并非厂商照片。商标归各自所有者。',
    en: "The built-in drone pictures are drawn by software and are not makers' photos. Trademarks belong to their owners.",
  },
  creditsSection: { zh: '致谢', en: 'Credits' },
});
