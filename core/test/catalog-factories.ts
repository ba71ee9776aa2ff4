import { articleInputSchema } from '../src/catalog/article';
import { brandInputSchema } from '../src/catalog/brand';
import { buildModel } from '../src/catalog/build-model';
import { modelInputSchema } from '../src/catalog/model-input';

const IMAGE_URL = '/media/catalog/sample.webp';

export const MODEL_FIELDS = {
  brandId: 'dji',
  name: 'Sample',
  scenarios: ['aerial_photography'],
  figuresAsOf: '2027-01-07',
  images: [IMAGE_URL],
};

export function createBrandInput(id: string, changes = {}) {
  return { id, ...brandInputSchema.parse({ name: id, ...changes }) };
}

export function createModelInput(id: string, changes = {}) {
  return { id, ...modelInputSchema.parse({ ...MODEL_FIELDS, name: id, ...changes }) };
}

export function createArticleInput(id: string, changes = {}) {
  const fields = { type: 'news', title: id, bodyMarkdown: 'Body', coverUrl: IMAGE_URL };
  const publishedAt = '2026-06-01T00:00:00.000Z';
  return { id, ...articleInputSchema.parse({ ...fields, publishedAt, ...changes }) };
}

export function createModel(changes = {}, recentPricesFen: number[] = []) {
  const activity = { viewsTotal: 0, views30d: 0, starCounts: [0, 0, 0, 0, 0], recentPricesFen };
  return buildModel({ ...createModelInput('sample', changes), ...activity }, '2027-01-08');
}

export const SAMPLE_CATALOG = {
  brands: [
    createBrandInput('dji', {
      name: '大疆',
      aliases: ['dajiang'],
      sortOrder: 1,
      en: { name: 'DJI' },
    }),
    createBrandInput('xag', { name: '极飞', sortOrder: 2, en: { name: 'XAG' } }),
  ],
  models: [
    createModelInput('dji-mini-4-pro', {
      name: '大疆 Mini 4 Pro',
      releaseDate: '2023-09-25',
      retailPriceCny: 4788,
      specs: { takeoffWeightG: 249, maxFlightTimeMin: 34, maxSpeedMs: 16 },
      en: { name: 'DJI Mini 4 Pro' },
    }),
    createModelInput('dji-air-3', {
      name: '大疆 Air 3',
      scenarios: ['aerial_photography', 'film'],
      releaseDate: '2023',
      retailPriceCny: 6988,
      specs: { takeoffWeightG: 720, maxFlightTimeMin: 46, maxSpeedMs: 21 },
      en: { name: 'DJI Air 3' },
    }),
    createModelInput('xag-p150', {
      brandId: 'xag',
      name: '极飞 P150',
      scenarios: ['agri_forestry_spraying'],
      specs: { airframe: 'quadcopter', maxTakeoffWeightG: 136_000 },
      en: { name: 'XAG P150' },
    }),
  ],
  articles: [
    createArticleInput('mini-review', {
      type: 'review',
      title: '口袋里的相机',
      modelIds: ['dji-mini-4-pro'],
      en: { title: 'A pocket camera' },
    }),
    createArticleInput('registration', {
      title: '100% 实名登记',
      publishedAt: '2026-07-01T00:00:00.000Z',
      en: { title: 'Registration for all' },
    }),
  ],
};
