import { defineStrings } from './strings';

export const invitationStrings = defineStrings({
  inboxTitle: { zh: '约飞邀请', en: 'Invitations' },
  received: { zh: '收到的', en: 'Received' },
  sent: { zh: '发出的', en: 'Sent' },
  receivedEmptyTitle: { zh: '还没有收到邀请', en: 'No invitations yet' },
  receivedEmptyMessage: {
    zh: '开启位置共享，附近的飞手就能约你一起飞。',
    en: 'Share your location so that pilots nearby can invite you.',
  },
  sentEmptyTitle: { zh: '还没有发出邀请', en: 'You have not invited anyone' },
  sentEmptyMessage: {
    zh: '打开飞手主页，约个时间一起飞。',
    en: "Open a pilot's profile and suggest a time to fly.",
  },
  findPilots: { zh: '看看附近飞手', en: 'Find pilots' },

  pending: { zh: '待答复', en: 'Pending' },
  accepted: { zh: '已接受', en: 'Accepted' },
  declined: { zh: '已婉拒', en: 'Declined' },
  cancelled: { zh: '已取消', en: 'Cancelled' },
  expired: { zh: '已过期', en: 'Expired' },

  accept: { zh: '接受', en: 'Accept' },
  decline: { zh: '婉拒', en: 'Decline' },
  cancel: { zh: '取消约飞', en: 'Cancel' },
  declineTitle: { zh: '婉拒这个邀请？', en: 'Decline this invitation?' },
  cancelTitle: { zh: '取消这次约飞？', en: 'Cancel this invitation?' },
  declineConfirm: { zh: '确认婉拒', en: 'Yes, decline' },
  cancelConfirm: { zh: '确认取消', en: 'Yes, cancel' },
  confirmMessage: {
    zh: '对方会看到结果，此操作无法撤销。',
    en: 'The other pilot will see this. It cannot be undone.',
  },
  keep: { zh: '再想想', en: 'Keep it' },
  viewMap: { zh: '看地图', en: 'View map' },
  destinationName: { zh: '约飞集合点', en: 'Meeting spot' },

  formTitle: { zh: '邀请一起飞', en: 'Invite to fly' },
  meetAt: { zh: '时间', en: 'Date and time' },
  pin: { zh: '集合点', en: 'Meeting spot' },
  pinHint: {
    zh: '仅你们两人可见。请选择公共场所，起飞前确认空域。',
    en: 'Only you two see it. Pick a public place and check the airspace.',
  },
  theme: { zh: '拍摄主题', en: 'Theme' },
  city: { zh: '城市', en: 'City' },
  countryside: { zh: '乡野', en: 'Countryside' },
  sky: { zh: '天空', en: 'Sky' },
  river: { zh: '江河', en: 'River' },
  other: { zh: '其他', en: 'Other' },
  message: { zh: '留言（选填）', en: 'Message (optional)' },
  messagePlaceholder: {
    zh: '想拍什么，具体在哪里碰头',
    en: 'What to shoot, and exactly where to meet',
  },
  send: { zh: '发送邀请', en: 'Send invitation' },
  sendSucceeded: { zh: '邀请已发送', en: 'Invitation sent' },
});
