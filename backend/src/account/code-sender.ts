import type { Language } from '@hoverbook/core/common/language';

/** Delivers a sign-in code. Rejects when the message was not accepted for delivery. */
export abstract class CodeSender {
  abstract sendCode(recipient: string, code: string, language: Language): Promise<void>;
}
