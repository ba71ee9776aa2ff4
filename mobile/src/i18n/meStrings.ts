import { defineStrings } from './strings';

export const meStrings = defineStrings({
  visitorTitle: { zh: '你好，飞手', en: 'Hello, pilot' },
  visitorMessage: {
    zh: '登录后可同步学习进度、收藏机型，和附近飞友约飞。',
    en: 'An account syncs your study, keeps your favourites and finds pilots near you.',
  },
  joined: { zh: '{{month}}加入', en: 'Joined {{month}}' },
  postCount: { zh: '动态', en: 'Posts' },
  likeCount: { zh: '获赞', en: 'Likes' },
  droneCount: { zh: '飞行器', en: 'Drones' },

  favourites: { zh: '我的收藏', en: 'Favourites' },
  favouritesHint: { zh: '心仪的机型', en: 'Models you saved' },
  myPostsHint: { zh: '分享过的飞行', en: 'Flights you shared' },
  myReviews: { zh: '我的口碑', en: 'My reviews' },
  myReviewsHint: { zh: '评价过的机型', en: 'Models you rated' },
  examHistory: { zh: '考试记录', en: 'Exam history' },
  examHistoryHint: { zh: '模考成绩与趋势', en: 'Scores and trend' },
  editorArea: { zh: '编辑工作台', en: 'Editor area' },
  invitations: { zh: '约飞邀请', en: 'Invitations' },

  pilotsSection: { zh: '飞友', en: 'Other pilots' },
  settingsSection: { zh: '设置', en: 'Settings' },
  language: { zh: '语言', en: 'Language' },
  theme: { zh: '外观', en: 'Theme' },
  system: { zh: '跟随系统', en: 'System' },
  light: { zh: '浅色', en: 'Light' },
  dark: { zh: '深色', en: 'Dark' },
  clearHistory: { zh: '清除搜索历史', en: 'Clear search history' },
  clearHistoryTitle: { zh: '清除搜索历史？', en: 'Clear your search history?' },
  clearHistoryMessage: {
    zh: '考试记录和学习进度不受影响。',
    en: 'Your exam history and study progress stay.',
  },
  historyCleared: { zh: '搜索历史已清除', en: 'Search history cleared' },
  privacy: { zh: '隐私与诊断', en: 'Privacy and diagnostics' },
  about: { zh: '关于飞手册', en: 'About' },

  accountSection: { zh: '账号', en: 'Account' },
  signOut: { zh: '退出登录', en: 'Sign out' },
  signOutTitle: { zh: '退出登录？', en: 'Sign out?' },
  signOutMessage: {
    zh: '未同步的学习记录会保留在本机，下次登录后继续上传。',
    en: 'Study that has not synced stays on this phone and uploads when you sign in again.',
  },

  editProfile: { zh: '编辑资料', en: 'Edit profile' },
  changeAvatar: { zh: '更换头像', en: 'Change picture' },
  removeAvatar: { zh: '移除', en: 'Remove' },
  city: { zh: '所在城市', en: 'City' },
  clearCity: { zh: '清除城市', en: 'Clear the city' },
  ownedModels: { zh: '我的飞行器', en: 'My drones' },
  interests: { zh: '兴趣', en: 'Interests' },
  profileVisibility: {
    zh: '其他飞友可以看到这些资料，但看不到你的邮箱。',
    en: 'Other pilots see this profile, but never your e-mail address.',
  },

  deleteAccount: { zh: '注销账号', en: 'Delete account' },
  deleteWarning: {
    zh: '注销 {{email}} 后立即生效，无法恢复。',
    en: 'Deleting {{email}} takes effect at once and cannot be undone.',
  },
  deletedSection: { zh: '将被删除', en: 'Will be deleted' },
  deletedProfile: { zh: '邮箱、昵称、头像等资料', en: 'Your profile, picture and e-mail address' },
  deletedStudy: {
    zh: '学习进度、错题本和考试记录',
    en: 'Study progress, wrong answers and exam history',
  },
  deletedNearby: { zh: '位置、约飞邀请和屏蔽名单', en: 'Your location, invitations and blocks' },
  deletedActivity: {
    zh: '收藏、点赞、草稿和搜索历史',
    en: 'Favourites, likes, drafts and search history',
  },
  anonymisedSection: { zh: '匿名保留', en: 'Kept without your name' },
  anonymisedContent: {
    zh: '动态、评论、口碑和成交价',
    en: 'Posts, comments, reviews and paid prices',
  },
  anonymisedHint: {
    zh: '如不想保留，请先删除这些内容',
    en: 'Delete them first if you want them gone',
  },
  deleteTitle: { zh: '确定注销账号？', en: 'Delete your account?' },
  deleteForever: { zh: '永久注销', en: 'Delete forever' },
  accountDeleted: { zh: '账号已注销', en: 'Your account was deleted' },
});
