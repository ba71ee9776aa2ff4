import path from 'node:path';
import * as z from 'zod';
import { OperatorError } from './operator-error';

const splitList = (list: string) => list.split(/[\s,]+/).filter(Boolean);

export const portSchema = z.coerce
  .number({ error: 'must be a port number' })
  .int()
  .min(0)
  .max(65535);

export const settingsSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  SMTP_URL: z
    .string()
    .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
    .refine(url => URL.canParse(url), 'must be a URL with its user and password percent-encoded'),
  MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
  MEDIA_DIR: z.string().transform(directory => path.resolve(directory)),
  PORT: portSchema.default(3000),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z.string().default('loopback').transform(splitList),
  CORS_ORIGINS: z.string().default('').transform(splitList),
  // Sized for a class of 60 visitors that download the bank from one address in the same minute.
  RATE_LIMIT_PER_MINUTE: z.coerce.number({ error: 'must be a number' }).int().min(1).default(3000),
});

export type Settings = z.infer<typeof settingsSchema>;

/** The injection token of `Settings`. */
export const SETTINGS = Symbol('SETTINGS');

/** Checks `environment` against `schema`, and reports every invalid setting in one error. */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const values = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(values, {
    error: issue => (issue.input === undefined ? 'is not set' : undefined),
  });
  if (result.success) return result.data;
  const messages = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
  throw new OperatorError(`Invalid settings: ${messages.join('; ')}.`);
}
