import { defineStrings } from './strings';

export const commonStrings = defineStrings({
  appName: { zh: '飞手册', en: 'Hoverbook' },
  tabCatalog: { zh: '选机', en: 'Catalog' },
  tabExam: { zh: '考证', en: 'Exam' },
  tabNearby: { zh: '附近', en: 'Nearby' },
  tabCircle: { zh: '飞友圈', en: 'Circle' },
  tabMe: { zh: '我的', en: 'Me' },
  labelWithPendingCount: {
    zh: '{{label}}，{{count}} 个待答复',
    en: '{{label}}, {{count}} to answer',
  },

  all: { zh: '全部', en: 'All' },
  back: { zh: '返回', en: 'Back' },
  cancel: { zh: '取消', en: 'Cancel' },
  choose: { zh: '请选择', en: 'Choose' },
  clear: { zh: '清除', en: 'Clear' },
  close: { zh: '关闭', en: 'Close' },
  delete: { zh: '删除', en: 'Delete' },
  cannotUndo: { zh: '删除后无法恢复。', en: 'This cannot be undone.' },
  done: { zh: '完成', en: 'Done' },
  edit: { zh: '编辑', en: 'Edit' },
  goBack: { zh: '返回上一页', en: 'Go back' },
  loading: { zh: '加载中', en: 'Loading' },
  more: { zh: '更多', en: 'More' },
  retry: { zh: '重试', en: 'Try again' },
  save: { zh: '保存', en: 'Save' },
  saved: { zh: '已保存', en: 'Saved' },
  seeAll: { zh: '查看全部', en: 'See all' },
  share: { zh: '分享', en: 'Share' },
  signIn: { zh: '登录', en: 'Sign in' },

  offlineBanner: { zh: '当前处于离线状态', en: 'You are offline' },
  offlineTitle: { zh: '网络未连接', en: 'No connection' },
  offlineMessage: { zh: '请检查网络后重试', en: 'Check your network and try again' },
  loadFailedTitle: { zh: '加载失败', en: 'This did not load' },
  notFoundTitle: { zh: '内容不存在', en: 'This is not available' },
  notFoundMessage: {
    zh: '可能已被删除，或链接不完整',
    en: 'It may have been removed, or the link is incomplete',
  },
  unknownError: { zh: '出了点问题，请重试', en: 'Something went wrong. Please try again' },
  crashTitle: { zh: '页面出错了', en: 'This screen stopped working' },
  linkFailed: { zh: '无法打开链接', en: 'The link could not be opened' },

  sessionExpiredTitle: { zh: '登录已失效', en: 'You have been signed out' },
  sessionExpiredMessage: {
    zh: '重新登录后，未同步的学习记录会继续上传。',
    en: 'Sign in again and any study that has not synced will upload.',
  },
  later: { zh: '稍后再说', en: 'Later' },

  discardTitle: { zh: '放弃修改？', en: 'Discard your changes?' },
  discardMessage: { zh: '已填写的内容不会保存。', en: 'What you entered will not be saved.' },
  discard: { zh: '放弃', en: 'Discard' },
  keepEditing: { zh: '继续编辑', en: 'Keep editing' },

  justNow: { zh: '刚刚', en: 'Just now' },
  minutesAgo: { zh: '{{count}} 分钟前', en: '{{count}} min ago' },
  hoursAgo: { zh: '{{count}} 小时前', en: '{{count}} h ago' },
  daysAgo: { zh: '{{count}} 天前', en: '{{count}} days ago', enSingular: '1 day ago' },
});
