import { defineStrings } from './strings';

export const privacyStrings = defineStrings({
  summary: {
    zh: '你的信息只保存在本机和飞手册自己的服务器上。我们不投放广告，不做跨应用追踪，也不出售数据。',
    en: "Your data stays on this phone and on Hoverbook's own server. There are no adverts, no tracking across apps, and nothing is sold.",
  },
  collectedSection: { zh: '我们收集的信息', en: 'What we collect' },
  location: { zh: '位置', en: 'Location' },
  locationDetail: {
    zh: '用于按距离排列门店和寻找附近飞手。仅在你开启位置共享后保存约 1 公里见方的区域，7 天后或关闭共享时删除。约飞地点只有双方可见。',
    en: 'Sorts shops by distance and finds pilots. Only while you share it do we store an area about 1 km wide, for up to 7 days. A meeting pin is seen by the two of you alone.',
  },
  contact: { zh: '联系方式', en: 'Contact information' },
  contactDetail: {
    zh: '邮箱只用于发送登录验证码，其他用户看不到。',
    en: 'Your e-mail address receives sign-in codes. Other members never see it.',
  },
  content: { zh: '你发布的内容', en: 'Your content' },
  contentDetail: {
    zh: '资料、动态、评论和口碑是公开的；成交价只以中位数显示。照片中的拍摄位置等信息会被去除。',
    en: 'Your profile, posts, comments and reviews are public. Paid prices show only as a median. Photos lose their GPS position and other metadata.',
  },
  searches: { zh: '搜索历史', en: 'Search history' },
  searchesDetail: {
    zh: '保存在本机，登录后也保存在账号中，可随时清除。',
    en: 'Kept on this phone and, once you sign in, in your account. You can clear it at any time.',
  },
  identifiers: { zh: '标识符', en: 'Identifiers' },
  identifiersDetail: {
    zh: '账号编号，以及安装时随机生成的设备编号，用于避免重复统计浏览量。IP 地址用于限流和估计所在城市，不会保存。',
    en: 'An account id, and a random id for this installation so that a view counts once. Your IP address limits request rates and suggests a city, and is not stored.',
  },
  usage: { zh: '使用数据', en: 'Usage data' },
  usageDetail: {
    zh: '你浏览的机型用于生成排行榜。登录后，答题和模考记录会同步到账号。',
    en: 'The models you open make the rankings. Once you sign in, your answers and mock exams sync to your account.',
  },
  diagnostics: { zh: '诊断信息', en: 'Diagnostics' },
  diagnosticsDetail: {
    zh: '应用出错时，把版本号、系统类型和错误详情写入我们的服务器日志。',
    en: "When the app fails, its version, the phone's platform and the error go to our server's log.",
  },
  sendDiagnostics: { zh: '发送诊断信息', en: 'Send diagnostics' },
  sendDiagnosticsHint: { zh: '帮助我们发现并修复错误', en: 'Helps us find and fix faults' },
});
