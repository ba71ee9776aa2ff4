import { defineStrings } from './strings';

export const accountStrings = defineStrings({
  welcome: { zh: '登录飞手册', en: 'Sign in to Hoverbook' },
  benefits: {
    zh: '同步学习进度，结识附近飞友。\n首次登录会自动创建账号。',
    en: 'Sync your study and meet pilots nearby. Your first sign-in creates your account.',
  },
  membersOnlyTitle: { zh: '登录后继续', en: 'Sign in to continue' },
  membersOnlyMessage: {
    zh: '只需一个邮箱验证码。',
    en: 'It takes only a code sent to your e-mail.',
  },
  email: { zh: '邮箱', en: 'E-mail' },
  code: { zh: '验证码', en: 'Code' },
  codePlaceholder: { zh: '6 位数字', en: '6 digits' },
  sendCode: { zh: '获取验证码', en: 'Send code' },
  resendIn: { zh: '{{count}} 秒后重发', en: 'Resend in {{count}} s' },
  codeSent: {
    zh: '已发送至 {{email}}，5 分钟内有效',
    en: 'Sent to {{email}}. It works for 5 minutes',
  },
  consent: {
    zh: '登录即表示你已了解我们如何使用你的信息',
    en: 'By signing in you accept how we use your data',
  },
  privacy: { zh: '隐私说明', en: 'Privacy' },
  nicknameTitle: { zh: '飞友们怎么称呼你？', en: 'What should pilots call you?' },
  nicknameMessage: {
    zh: '昵称会显示在你的动态、口碑和约飞邀请上，之后可以修改。',
    en: 'Your nickname appears on your posts, reviews and invitations. You can change it later.',
  },
  nickname: { zh: '昵称', en: 'Nickname' },
});
