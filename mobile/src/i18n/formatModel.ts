import type { Model } from '@hoverbook/core/catalog/model';
import { getReleaseStartDate } from '@hoverbook/core/catalog/release';
import {
  formatSpecValue,
  SPEC_DICTIONARY,
  type SpecKey,
} from '@hoverbook/core/catalog/spec-dictionary';
import { pickKeySpecs } from '@hoverbook/core/catalog/specs';
import type { Language } from '@hoverbook/core/common/language';
import { formatDate } from './formatDates';

const HIGHLIGHT_COUNT = 3;

/** Without its label, each of these would be read as the take-off weight or the size. */
const LABELLED_SPEC_KEYS: SpecKey[] = ['payloadKg', 'weightWithoutBatteryG', 'wheelbaseMm'];

/** Shows a year, a month or a day, as precisely as `releaseDate` gives it. */
export function formatReleaseDate(releaseDate: string, language: Language): string {
  const [, month, day] = releaseDate.split('-');
  const startDate = getReleaseStartDate(releaseDate);
  if (day) return formatDate(startDate, language);
  return formatDate(startDate, language, month ? 'month' : 'year');
}

/** Short phrases such as `249 g`, `34 min` and `4K 100fps`. */
export function listSpecHighlights(model: Model, language: Language): string[] {
  return pickKeySpecs(model.specs, HIGHLIGHT_COUNT).map(({ key, value }) => {
    const text = formatSpecValue(key, value, language);
    return LABELLED_SPEC_KEYS.includes(key)
      ? `${SPEC_DICTIONARY[key].label[language]} ${text}`
      : text;
  });
}
