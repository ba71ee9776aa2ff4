import { defineStrings } from './strings';

export const searchStrings = defineStrings({
  history: { zh: '搜索历史', en: 'Recent searches' },
  clearHistory: { zh: '清除搜索历史', en: 'Clear search history' },
  popular: { zh: '大家都在看', en: 'Popular now' },
  clearSearch: { zh: '清除搜索', en: 'Clear search' },
  brand: { zh: '品牌', en: 'Brand' },
  scenario: { zh: '用途', en: 'Use' },
  price: { zh: '价格', en: 'Price' },
  weight: { zh: '重量', en: 'Weight' },
  any: { zh: '不限', en: 'Any' },
  minPrice: { zh: '最低价（元）', en: 'From (¥)' },
  maxPrice: { zh: '最高价（元）', en: 'To (¥)' },
  atMost: { zh: '{{value}} 以内', en: 'Up to {{value}}' },
  atLeast: { zh: '{{value}} 起', en: 'From {{value}}' },
  under250G: { zh: '不到 250 克', en: 'Under 250 g' },
  upTo1Kg: { zh: '250 克 – 1 千克', en: '250 g – 1 kg' },
  upTo7Kg: { zh: '1 – 7 千克', en: '1 – 7 kg' },
  upTo25Kg: { zh: '7 – 25 千克', en: '7 – 25 kg' },
  from25Kg: { zh: '25 千克起', en: 'From 25 kg' },
});
