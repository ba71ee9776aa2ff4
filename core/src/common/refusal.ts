import type { LocalizedText } from './language';

/** The body of every error response. */
export interface RefusalBody {
  code: string;
  message: string;
  requestId: string;
}

/** An expected API error: an HTTP status, a stable code and the message that the user reads. */
export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly text: LocalizedText,
  ) {
    super(text.en);
  }
}

export const commonRefusals = {
  invalidInput: (text: LocalizedText) => new Refusal(400, 'invalid_input', text),
  signInRequired: () =>
    new Refusal(401, 'sign_in_required', { zh: '请先登录', en: 'Please sign in first' }),
  forbidden: () =>
    new Refusal(403, 'forbidden', {
      zh: '你没有权限进行此操作',
      en: 'You are not allowed to do this',
    }),
  notFound: () =>
    new Refusal(404, 'not_found', {
      zh: '内容不存在或已被删除',
      en: 'This does not exist or has been removed',
    }),
  bodyTooLarge: () =>
    new Refusal(413, 'body_too_large', { zh: '提交的内容过大', en: 'The request is too large' }),
  rateLimited: () =>
    new Refusal(429, 'rate_limited', {
      zh: '操作太频繁，请稍后再试',
      en: 'Too many requests. Try again in a minute',
    }),
  internalError: () =>
    new Refusal(500, 'internal_error', {
      zh: '服务器出错了，请稍后再试',
      en: 'Something went wrong on our side. Try again later',
    }),
  unavailable: () =>
    new Refusal(503, 'unavailable', {
      zh: '服务暂时不可用，请稍后再试',
      en: 'The service is unavailable for now. Try again later',
    }),
};
