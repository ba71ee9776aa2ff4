import { Refusal } from '../common/refusal';

export const communityRefusals = {
  unknownModel: (modelId: string) =>
    new Refusal(400, 'unknown_model', {
      zh: `机型库中没有 ${modelId}，请移除后重试`,
      en: `The catalog has no model ${modelId}. Remove it and try again`,
    }),
  postHidden: () =>
    new Refusal(409, 'post_hidden', {
      zh: '这条动态已被下架，不能再编辑',
      en: 'This post was taken down and cannot be edited',
    }),
  ownPostReport: () =>
    new Refusal(400, 'own_post_report', {
      zh: '不能举报自己的动态',
      en: 'You cannot report your own post',
    }),
  reportDismissed: () =>
    new Refusal(409, 'report_dismissed', {
      zh: '编辑已审核过你的举报，这条动态没有违规',
      en: 'An editor has reviewed your report and kept this post',
    }),
  notAwaitingReview: () =>
    new Refusal(409, 'not_awaiting_review', {
      zh: '这条动态已不在审核队列中',
      en: 'This post is no longer waiting for review',
    }),
};
