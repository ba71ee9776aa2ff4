import type * as z from 'zod';
import type { LocalizedText } from '../common/language';
import { createIssueOptions, lookupTextSchema } from '../common/schemas';
import {
  type City,
  findCityByName,
  findProvinceByName,
  listCitiesByName,
  type Province,
} from '../geo/regions';

/** A province or city: its GB/T 2260 code, or its name in Chinese or English. */
export const regionNameSchema = lookupTextSchema.trim().max(40);

function describeCityError(cityName: string, province: Province | undefined): LocalizedText {
  if (listCitiesByName(cityName).length === 0) {
    return {
      zh: '无法识别该城市，请填写地级市，区县写在地址里',
      en: 'Unknown city. Give the prefecture-level city, and put the district in the address',
    };
  }
  return province
    ? { zh: `该城市不在${province.name.zh}`, en: `This city is not in ${province.name.en}` }
    : { zh: '有多个同名城市，请填写省份', en: 'Two cities have this name. Give the province' };
}

/** Looks up the names that are given, and adds an issue to `context` for one that is not found. */
export function resolveRegion(
  names: { province?: string; city?: string },
  context: z.RefinementCtx,
): { province?: Province; city?: City } {
  const province = names.province ? findProvinceByName(names.province) : undefined;
  if (names.province && !province) {
    const text = { zh: '无法识别该省份', en: 'Unknown province' };
    context.addIssue({ code: 'custom', ...createIssueOptions(text, ['province']) });
    return {};
  }
  if (!names.city) return { province };

  const city = findCityByName(names.city, province?.code);
  if (!city) {
    const text = describeCityError(names.city, province);
    context.addIssue({ code: 'custom', ...createIssueOptions(text, ['city']) });
  }
  return { province, city };
}
