import { CODE_LIFETIME_MS } from '@hoverbook/core/account/sign-in';
import type { Language } from '@hoverbook/core/common/language';
import { MINUTE_MS } from '@hoverbook/core/common/time';
import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { SETTINGS, type Settings } from '../settings';
import type { CodeSender } from './code-sender';

// Shorter than the app's request timeout, so that the user sees the cause.
const SMTP_TIMEOUT_MS = 10_000;

function composeMessage(code: string, language: Language) {
  const minutes = CODE_LIFETIME_MS / MINUTE_MS;
  return language === 'zh'
    ? {
        subject: '飞手册登录验证码',
        text: `你的验证码是 ${code}，${minutes} 分钟内有效。\n\n如果不是你本人操作，请忽略这封邮件。`,
      }
    : {
        subject: 'Your Hoverbook sign-in code',
        text: `Your code is ${code}. It works for ${minutes} minutes.\n\nIf you did not ask for it, ignore this e-mail.`,
      };
}

@Injectable()
export class SmtpCodeSender implements CodeSender {
  private readonly transport;

  constructor(@Inject(SETTINGS) private readonly settings: Settings) {
    const url = new URL(settings.SMTP_URL);
    for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
      url.searchParams.set(option, String(SMTP_TIMEOUT_MS));
    }
    this.transport = createTransport(url.href);
  }

  async sendCode(recipient: string, code: string, language: Language): Promise<void> {
    await this.transport.sendMail({
      from: this.settings.MAIL_FROM,
      to: recipient,
      ...composeMessage(code, language),
    });
  }
}
