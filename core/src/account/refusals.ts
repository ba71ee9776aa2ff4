import { Refusal } from '../common/refusal';

export const signInRefusals = {
  wrongCode: () =>
    new Refusal(400, 'wrong_code', { zh: '验证码不正确', en: 'That code is not correct' }),
  expiredCode: () =>
    new Refusal(400, 'expired_code', {
      zh: '验证码已失效，请重新获取',
      en: 'That code is no longer valid. Ask for a new one',
    }),
  resendTooSoon: (waitSeconds: number) =>
    new Refusal(429, 'resend_too_soon', {
      zh: `验证码已发送，${waitSeconds} 秒后可重新获取`,
      en: `A code was just sent. You can ask for another in ${waitSeconds} s`,
    }),
  dailyLimit: () =>
    new Refusal(429, 'sign_in_daily_limit', {
      zh: '该邮箱今天尝试次数过多，请明天再试',
      en: 'Too many tries for this address today. Try again tomorrow',
    }),
  mailUnavailable: () =>
    new Refusal(503, 'mail_unavailable', {
      zh: '验证码邮件发送失败，请检查邮箱地址或稍后再试',
      en: 'We could not send the e-mail. Check the address or try again later',
    }),
};
