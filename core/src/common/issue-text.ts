import type * as z from 'zod';
import type { Language, LocalizedText } from './language';
import { commonRefusals, type Refusal } from './refusal';

const MAX_REPORTED_ISSUES = 3;

type Issue = z.core.$ZodIssue | z.core.$ZodRawIssue;

const REQUIRED_TEXT = { zh: '请填写此项', en: 'This is required' };

const FORMAT_TEXTS: Record<string, LocalizedText> = {
  email: { zh: '请输入有效的邮箱地址', en: 'Enter a valid e-mail address' },
  date: { zh: '请按 2027-01-31 的格式填写日期', en: 'Use a date such as 2027-01-31' },
  datetime: { zh: '需要带时区的 ISO 8601 时间', en: 'Use an ISO 8601 time with a time zone' },
  uuid: { zh: '需要一个 UUID', en: 'Use a UUID' },
};

const TYPE_TEXTS: Record<string, LocalizedText> = {
  string: { zh: '请填写文字', en: 'Enter text' },
  number: { zh: '请填写数字', en: 'Enter a number' },
  int: { zh: '请填写整数', en: 'Enter a whole number' },
};

function describeMinimum(origin: string, minimum: number | bigint): LocalizedText {
  if (origin === 'array') return { zh: `至少需要 ${minimum} 项`, en: `Give at least ${minimum}` };
  if (origin !== 'string') return { zh: `不能小于 ${minimum}`, en: `Must be at least ${minimum}` };
  if (minimum === 1) return REQUIRED_TEXT;
  return { zh: `至少需要 ${minimum} 个字`, en: `Use at least ${minimum} characters` };
}

function describeMaximum(origin: string, maximum: number | bigint): LocalizedText {
  if (origin === 'array') return { zh: `最多 ${maximum} 项`, en: `Give at most ${maximum}` };
  if (origin !== 'string') return { zh: `不能大于 ${maximum}`, en: `Must be at most ${maximum}` };
  return { zh: `最多 ${maximum} 个字`, en: `Use at most ${maximum} characters` };
}

/** The message for a validation issue, the same beside a form field and in a 400 response. */
export function describeIssue(issue: Issue): LocalizedText {
  switch (issue.code) {
    case 'too_small':
      return issue.inclusive === false
        ? { zh: `必须大于 ${issue.minimum}`, en: `Must be more than ${issue.minimum}` }
        : describeMinimum(issue.origin, issue.minimum);
    case 'too_big':
      return describeMaximum(issue.origin, issue.maximum);
    case 'invalid_format':
      return FORMAT_TEXTS[issue.format] ?? { zh: '格式不正确', en: 'The format is not valid' };
    case 'invalid_type':
      return (
        TYPE_TEXTS[issue.expected] ?? {
          zh: `类型应为 ${issue.expected}`,
          en: `Expected a value of type ${issue.expected}`,
        }
      );
    case 'invalid_value':
      return { zh: '请从可选项中选择', en: 'Choose one of the allowed values' };
    default: {
      const text: LocalizedText | undefined =
        issue.code === 'custom' ? issue.params?.text : undefined;
      return text ?? { zh: '内容无效', en: 'The value is not valid' };
    }
  }
}

export function createValidationRefusal(issues: readonly z.core.$ZodIssue[]): Refusal {
  const formatIssues = (language: Language) =>
    issues
      .slice(0, MAX_REPORTED_ISSUES)
      .map(issue => {
        const message = describeIssue(issue)[language];
        return issue.path.length > 0 ? `${issue.path.join('.')}: ${message}` : message;
      })
      .join('; ');
  return commonRefusals.invalidInput({ zh: formatIssues('zh'), en: formatIssues('en') });
}
