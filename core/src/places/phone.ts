import * as z from 'zod';
import { createIssueOptions } from '../common/schemas';

const MAX_TYPED_LENGTH = 60;

/** Up to 12 digits within China (0755 and eight more), or up to 15 after a "+". */
const DIALABLE_PATTERN = /^(\d{5,12}|\+\d{8,15})$/;

function normalizePhone(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\s/g, '')
    .replace(/[-()\u2010-\u2015\u2212]+/g, '-')
    .replace(/^-|-$/g, '');
}

const removeHyphens = (phone: string) => phone.replaceAll('-', '');

/** One number as people type it. "（０７５５）1234 5678" becomes "0755-12345678". */
export const phoneSchema = z
  .string()
  .max(MAX_TYPED_LENGTH, { abort: true })
  .overwrite(normalizePhone)
  .refine(
    phone => DIALABLE_PATTERN.test(removeHyphens(phone)),
    createIssueOptions({
      zh: '请填写一个完整的电话号码，不含分机号',
      en: 'Enter one complete phone number, with no extension',
    }),
  );

export function createPhoneLink(phone: string): string {
  return `tel:${removeHyphens(phone)}`;
}
