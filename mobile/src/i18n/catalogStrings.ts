import { defineStrings } from './strings';

export const catalogStrings = defineStrings('catalog', {
  chooseModel: { zh: '选择机型', en: 'Choose a model' },
  chooseModels: { zh: '选择机型', en: 'Choose models' },
  searchModels: { zh: '搜索机型或品牌', en: 'Search models or brands' },
  doneWithCount: { zh: '完成（{{count}}/{{maxCount}}）', en: 'Done ({{count}}/{{maxCount}})' },
  selectionFull: {
    zh: '最多 {{count}} 款，请先移除一款',
    en: 'Maximum {{count}} models. Remove one first',
  },
  removeModel: { zh: '移除 {{name}}', en: 'Remove {{name}}' },
  noModelsTitle: { zh: '没有找到机型', en: 'No models found' },
  tryOtherWords: { zh: '换个关键词试试。', en: 'Try other words.' },
  priceOnRequest: { zh: '价格面议', en: 'Price on request' },
  approximatePrice: { zh: '约 {{price}}', en: 'about {{price}}' },
});
