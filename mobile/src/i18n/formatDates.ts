import type { Language } from '@hoverbook/core/common/language';
import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/zh-cn';
import { commonStrings } from './commonStrings';

const DATE_FORMATS = {
  year: { zh: 'YYYY年', en: 'YYYY' },
  month: { zh: 'YYYY年M月', en: 'MMM YYYY' },
  day: { zh: 'M月D日', en: 'D MMM' },
  date: { zh: 'YYYY年M月D日', en: 'D MMM YYYY' },
  dateTime: { zh: 'YYYY年M月D日 HH:mm', en: 'D MMM YYYY, HH:mm' },
  weekdayTime: { zh: 'YYYY年M月D日 ddd HH:mm', en: 'ddd D MMM YYYY, HH:mm' },
};
const DAYJS_LOCALES = { zh: 'zh-cn', en: 'en' };
const MAX_RELATIVE_DAYS = 7;

export function formatDate(
  time: ConfigType,
  language: Language,
  format: keyof typeof DATE_FORMATS = 'date',
): string {
  return dayjs(time).locale(DAYJS_LOCALES[language]).format(DATE_FORMATS[format][language]);
}

export function formatTimeAgo(time: ConfigType, nowMs: number, language: Language): string {
  const t = commonStrings[language];
  const countElapsed = (unit: 'day' | 'hour' | 'minute') => dayjs(nowMs).diff(time, unit);
  if (countElapsed('day') > MAX_RELATIVE_DAYS) return formatDate(time, language);
  if (countElapsed('day') > 0) return t('daysAgo', { count: countElapsed('day') });
  if (countElapsed('hour') > 0) return t('hoursAgo', { count: countElapsed('hour') });
  if (countElapsed('minute') > 0) return t('minutesAgo', { count: countElapsed('minute') });
  return t('justNow');
}
