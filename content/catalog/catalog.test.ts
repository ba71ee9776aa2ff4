import { readdir } from 'node:fs/promises';
import path from 'node:path';
import {
  articleFileSchema,
  brandsFileSchema,
  modelsFileSchema,
} from '@hoverbook/core/catalog/content';
import { SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { formatSpecValue } from '@hoverbook/core/catalog/spec-dictionary';
import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { readYamlDirectory, readYamlFile } from '../../backend/src/content/content-files';

const resolvePath = name => path.join(import.meta.dirname, name);
const listIds = items => items.map(item => item.id);

const brands = await readYamlFile(resolvePath('brands.yaml'), brandsFileSchema);
const models = (await readYamlDirectory(resolvePath('models'), modelsFileSchema)).flat();
const articles = await readYamlDirectory(resolvePath('articles'), articleFileSchema);

describe('brands', () => {
  test('there are at least 15', () => {
    expect(brands.length).toBeGreaterThanOrEqual(15);
  });

  test('are exactly those that the models name', () => {
    const usedIds = [...new Set(models.map(model => model.brandId))];
    expect(listIds(brands).sort()).toEqual(usedIds.sort());
  });
});

describe('models', () => {
  test('there are at least 64', () => {
    expect(models.length).toBeGreaterThanOrEqual(64);
  });

  test('have unique ids', () => {
    expect(new Set(listIds(models)).size).toBe(models.length);
  });

  test.each(SCENARIOS)('at least three serve %s', scenario => {
    const matches = models.filter(model => model.scenarios.includes(scenario));
    expect(matches.length).toBeGreaterThanOrEqual(3);
  });

  test('have a retail price within their price range', () => {
    for (const model of models.filter(model => model.retailPriceCny !== null)) {
      expect(model.priceMinCny, model.id).toBeLessThanOrEqual(model.retailPriceCny);
      expect(model.priceMaxCny, model.id).toBeGreaterThanOrEqual(model.retailPriceCny);
    }
  });

  test('were released before their figures were collected', () => {
    const unreleased = models.filter(model => model.releaseDate > model.figuresAsOf);
    expect(listIds(unreleased)).toEqual([]);
  });

  test('show no English word in their Chinese spec values', () => {
    const values = models
      .flatMap(model => Object.entries(model.specs))
      .map(([key, value]) => formatSpecValue(key, value, 'zh'));
    expect(values.filter(value => /[a-z]{4}/.test(value))).toEqual([]);
  });
});

describe('articles', () => {
  const listHeadingLevels = markdown => markdown.match(/^#+/gm);
  const countTableRows = markdown => markdown.match(/^\|/gm).length;

  test('there are at least 12', () => {
    expect(articles.length).toBeGreaterThanOrEqual(12);
  });

  test('have unique ids', () => {
    expect(new Set(listIds(articles)).size).toBe(articles.length);
  });

  test('link only to models that exist', () => {
    const linkedIds = articles.flatMap(article => article.modelIds);
    expect(listIds(models)).toEqual(expect.arrayContaining(linkedIds));
  });

  test('have the same headings in both languages', () => {
    for (const { id, bodyMarkdown, en } of articles) {
      expect(listHeadingLevels(en.bodyMarkdown), id).toEqual(listHeadingLevels(bodyMarkdown));
    }
  });

  test('have the same table rows in both languages', () => {
    for (const { id, bodyMarkdown, en } of articles) {
      expect(countTableRows(en.bodyMarkdown), id).toBe(countTableRows(bodyMarkdown));
    }
  });

  test('of the review type say that they go by published figures', () => {
    for (const review of articles.filter(article => article.type === 'review')) {
      expect(review.bodyMarkdown).toContain('依据公开参数');
      expect(review.en.bodyMarkdown).toContain('goes by published figures');
    }
  });
});

describe('pictures', () => {
  const modelUrls = models.flatMap(model => model.images);
  const coverUrls = articles.map(article => article.coverUrl);

  async function listDistinctSizes(urls) {
    const filePaths = urls.map(url => resolvePath(`images/${path.basename(url)}`));
    const images = await Promise.all(filePaths.map(filePath => sharp(filePath).metadata()));
    return [...new Set(images.map(({ width, height }) => `${width}x${height}`))];
  }

  test('every model has three', () => {
    expect(listIds(models.filter(model => model.images.length !== 3))).toEqual([]);
  });

  test('on disk are exactly those that the content names, each with a thumbnail', async () => {
    const urls = [...modelUrls, ...coverUrls].flatMap(url => [url, getThumbnailUrl(url)]);
    const fileNames = await readdir(resolvePath('images'));
    expect(fileNames.sort()).toEqual(urls.map(url => path.basename(url)).sort());
  });

  test('in article bodies are model pictures', () => {
    const bodies = articles.flatMap(article => [article.bodyMarkdown, article.en.bodyMarkdown]);
    const urls = bodies.flatMap(body => body.match(/\/media\/[^)]+/g));
    expect(modelUrls).toEqual(expect.arrayContaining(urls));
  });

  test.each([
    ['models', '1200x900', modelUrls],
    ['model thumbnails', '400x300', modelUrls.map(getThumbnailUrl)],
    ['covers', '1280x720', coverUrls],
    ['cover thumbnails', '400x225', coverUrls.map(getThumbnailUrl)],
  ])('of %s are %s', async (_kind, expectedSize, urls) => {
    expect(await listDistinctSizes(urls)).toEqual([expectedSize]);
  });
});
