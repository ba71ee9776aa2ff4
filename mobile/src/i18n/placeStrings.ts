import { defineStrings } from './strings';

export const placeStrings = defineStrings({
  dealerTab: { zh: '经销商', en: 'Dealers' },
  repairTab: { zh: '维修点', en: 'Repairs' },
  schoolTab: { zh: '培训机构', en: 'Schools' },
  search: { zh: '搜索名称或地址', en: 'Name or address' },
  showMap: { zh: '地图', en: 'Map' },
  showList: { zh: '列表', en: 'List' },
  nearest: { zh: '离我最近', en: 'Nearest' },
  city: { zh: '城市', en: 'City' },
  brand: { zh: '品牌', en: 'Brand' },
  licence: { zh: '执照类别', en: 'Licence' },
  resultCount: { zh: '共 {{count}} 家', en: '{{count}} results', enSingular: '1 result' },
  nearestFirst: { zh: '由近到远', en: 'nearest first' },
  approximate: { zh: '按大致位置排序', en: 'from your approximate location' },
  locationReason: {
    zh: '仅用于按距离排序，我们不会保存。',
    en: 'Allow location to see the nearest first. We do not store it.',
  },

  dealerEmptyTitle: { zh: '经销商正在收录中', en: 'No dealers are listed yet' },
  dealerEmptyMessage: {
    zh: '可以先到品牌官网查询授权门店。',
    en: "Check back soon. For now, a maker's own website lists its authorised shops.",
  },
  repairEmptyTitle: { zh: '维修点正在收录中', en: 'No repair shops are listed yet' },
  repairEmptyMessage: {
    zh: '可以先联系品牌官方售后寄修。',
    en: "Check back soon. For now, ask the maker's support about a repair by post.",
  },
  schoolEmptyTitle: { zh: '培训机构正在收录中', en: 'No schools are listed yet' },
  schoolEmptyMessage: {
    zh: '可以先在“考证”里学习理论。',
    en: 'Check back soon. For now, you can start on the theory in the Exam tab.',
  },
  noMatchTitle: { zh: '没有符合条件的结果', en: 'Nothing matches' },
  noMatchMessage: {
    zh: '试试其他城市，或清除筛选条件。',
    en: 'Try another city, or clear the filters.',
  },
  clearFilters: { zh: '清除筛选', en: 'Clear filters' },

  distanceAway: { zh: '距你 {{distance}}', en: '{{distance}} away' },
  copyAddress: { zh: '复制地址', en: 'Copy address' },
  copyPhone: { zh: '复制号码', en: 'Copy number' },
  copied: { zh: '已复制', en: 'Copied' },
  phoneHint: { zh: '出发前建议先致电确认', en: 'Call ahead to check opening hours' },
  dealerBrands: { zh: '在售品牌', en: 'Brands sold' },
  repairBrands: { zh: '可修品牌', en: 'Brands repaired' },
  schoolBrands: { zh: '合作品牌', en: 'Partner brands' },
  licencesTaught: { zh: '培训类别', en: 'Licences taught' },
});
