import type { LocalizedText } from '@hoverbook/core/common/language';

interface Credit {
  name: string;
  use: LocalizedText;
  licence: string;
}

/** The short form of docs/credits.md. */
export const CREDITS: Credit[] = [
  { name: 'Noto Sans SC', use: { zh: '字体', en: 'Typeface' }, licence: 'SIL OFL 1.1' },
  { name: 'Lucide', use: { zh: '图标', en: 'Icons' }, licence: 'ISC' },
  { name: 'GSHHG', use: { zh: '地图水系', en: 'Coasts, lakes and rivers' }, licence: 'LGPL-3.0+' },
  { name: 'GeoNames', use: { zh: '地名坐标', en: 'Place coordinates' }, licence: 'CC BY 4.0' },
];
