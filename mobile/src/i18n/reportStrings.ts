import { defineStrings } from './strings';

export const reportStrings = defineStrings({
  report: { zh: '举报动态', en: 'Report post' },
  spam: { zh: '广告或诈骗', en: 'Spam or a scam' },
  abuse: { zh: '辱骂或骚扰', en: 'Abuse or harassment' },
  unsafeFlight: { zh: '违规或危险飞行', en: 'Illegal or dangerous flying' },
  privacy: { zh: '侵犯隐私或版权', en: 'Privacy or copyright' },
  falseClaim: { zh: '不实信息', en: 'False information' },
  other: { zh: '其他原因', en: 'Something else' },
  reason: { zh: '举报原因', en: 'Reason' },
  sendReport: { zh: '提交举报', en: 'Send report' },
  reportSent: { zh: '已收到你的举报', en: 'Thank you. Your report was sent' },

  queueTitle: { zh: '举报审核', en: 'Reported posts' },
  emptyQueueTitle: { zh: '没有待审核的动态', en: 'Nothing to review' },
  emptyQueueMessage: {
    zh: '被 {{count}} 位飞友举报的动态会出现在这里。',
    en: 'A post appears here once {{count}} members have reported it.',
  },
  reportCount: { zh: '{{count}} 条举报', en: '{{count}} reports', enSingular: '1 report' },
  reportedText: { zh: '被举报时的正文', en: 'Text when reported' },
  restore: { zh: '恢复', en: 'Restore' },
  restored: { zh: '已恢复到飞友圈', en: 'The post is back in the Circle' },
  uphold: { zh: '下架', en: 'Take down' },
  upholdTitle: { zh: '下架这条动态？', en: 'Take this post down?' },
  upholdMessage: {
    zh: '其他飞友将无法再看到它，作者会看到“已下架”。此操作无法撤销。',
    en: 'Members will not see it again, and its author is shown that it was taken down. This cannot be undone.',
  },
  upheld: { zh: '动态已下架', en: 'The post was taken down' },
});
