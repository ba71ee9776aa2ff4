import * as z from 'zod';
import { createIssueOptions } from '../common/schemas';
import { MINUTE_MS } from '../common/time';
import { userSchema } from './user';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 5 * MINUTE_MS;
export const CODE_RESEND_DELAY_MS = MINUTE_MS;
export const MAX_FAILURES_PER_CODE = 5;
export const MAX_FAILURES_PER_DAY = 20;
export const MAX_CODES_PER_DAY = 10;

const CODE_PATTERN = new RegExp(`^\\d{${CODE_LENGTH}}$`);

// NFKC turns the full-width letters, digits and ＠ of a Chinese keyboard into ASCII.
export const emailSchema = z
  .string()
  .max(254)
  .normalize('NFKC')
  .overwrite(email => email.replaceAll('。', '.'))
  .trim()
  .toLowerCase()
  .pipe(z.email());

const codeSchema = z
  .string()
  .normalize('NFKC')
  .overwrite(code => code.replace(/\s/g, ''))
  .refine(
    code => CODE_PATTERN.test(code),
    createIssueOptions({
      zh: `请输入 ${CODE_LENGTH} 位数字验证码`,
      en: `Enter the ${CODE_LENGTH}-digit code`,
    }),
  );

export const codeRequestSchema = z.object({ email: emailSchema });
export type CodeRequest = z.infer<typeof codeRequestSchema>;

export const loginRequestSchema = z.object({ email: emailSchema, code: codeSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const loginResponseSchema = z.object({ token: z.string(), user: userSchema });
export type LoginResponse = z.infer<typeof loginResponseSchema>;
