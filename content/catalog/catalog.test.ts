import path from 'node:path';
import {
  articleFileSchema,
  brandsFileSchema,
  modelsFileSchema,
} from '@hoverbook/core/catalog/content';
import { SCENARIOS } from '@hoverbook/core/catalog/scenarios';
import { formatSpecValue } from '@hoverbook/core/catalog/spec-dictionary';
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
