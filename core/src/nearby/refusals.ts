import { Refusal } from '../common/refusal';

export const nearbyRefusals = {
  blocked: () =>
    new Refusal(403, 'blocked', {
      zh: '你们之间已设置屏蔽，无法查看或邀请对方',
      en: 'One of you has blocked the other, so you cannot view or invite this pilot',
    }),
  selfBlock: () =>
    new Refusal(400, 'self_block', { zh: '不能屏蔽自己', en: 'You cannot block yourself' }),
  locationNotShared: () =>
    new Refusal(409, 'location_not_shared', {
      zh: '请先开启位置共享',
      en: 'Turn on location sharing first',
    }),
  locationRequired: () =>
    new Refusal(400, 'location_required', {
      zh: '请提供位置或选择城市',
      en: 'Give a location or choose a city',
    }),
  searchLimit: (limit: number) =>
    new Refusal(429, 'nearby_daily_limit', {
      zh: `每天最多查看 ${limit} 次附近飞手，请明天再来`,
      en: `You can look for pilots ${limit} times a day. Try again tomorrow`,
    }),
  selfInvitation: () =>
    new Refusal(400, 'self_invitation', { zh: '不能邀请自己', en: 'You cannot invite yourself' }),
  pastMeeting: () =>
    new Refusal(400, 'past_meeting', {
      zh: '约飞时间必须晚于现在',
      en: 'Choose a time in the future',
    }),
  invitationLimit: (limit: number) =>
    new Refusal(429, 'invitation_daily_limit', {
      zh: `每天最多发送 ${limit} 个邀请，请明天再试`,
      en: `You can send ${limit} invitations a day. Try again tomorrow`,
    }),
  invitationChanged: () =>
    new Refusal(409, 'invitation_changed', {
      zh: '该邀请已被答复、取消或已过期',
      en: 'This invitation has already been answered, cancelled or has expired',
    }),
};
