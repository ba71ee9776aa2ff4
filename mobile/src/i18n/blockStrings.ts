import { defineStrings } from './strings';

export const blockStrings = defineStrings({
  block: { zh: '屏蔽', en: 'Block' },
  confirmTitle: { zh: '屏蔽“{{nickname}}”？', en: 'Block {{nickname}}?' },
  confirmMessage: {
    zh: '你们将在附近和飞友圈中互不可见，未完成的约飞会被取消。可以随时在“我的”中解除。',
    en: 'You will not see each other in Nearby or the Circle, and open invitations are cancelled. You can unblock them in Me.',
  },
  blocked: { zh: '已屏蔽“{{nickname}}”', en: 'Blocked {{nickname}}' },
  title: { zh: '已屏蔽的人', en: 'Blocked members' },
  unblock: { zh: '解除屏蔽', en: 'Unblock' },
  unblocked: { zh: '已解除对“{{nickname}}”的屏蔽', en: 'Unblocked {{nickname}}' },
  emptyTitle: { zh: '没有屏蔽任何人', en: 'You have not blocked anyone' },
  emptyMessage: {
    zh: '可以在飞手主页或动态的菜单里屏蔽对方。',
    en: 'You can block someone from their profile or one of their posts.',
  },
});
