import { articleSchema } from '@hoverbook/core/catalog/article';
import { modelSchema } from '@hoverbook/core/catalog/model';
import { expect, test } from 'vitest';
import { seedCatalog } from '../../backend/test/seed-catalog';
import { describeContract } from './servers';

const [MINI, AIR, SPRAYER] = ['dji-mini-4-pro', 'dji-air-3', 'xag-p150'];

function defineTests({ createVisitor }) {
  async function listIds(path, parameters) {
    const { body } = await createVisitor().get(`${path}?${new URLSearchParams(parameters)}`);
    expect(body.total).toBe(body.items.length);
    return body.items.map(item => item.id);
  }

  test('a model has the fields of the contract', async () => {
    const { body } = await createVisitor().get(`/models/${MINI}`);
    expect(modelSchema.strict().parse(body)).toMatchObject({
      figuresAsOf: '2027-01-07',
      retailPriceCny: 4788,
      priceMaxCny: 4788,
      purchasePriceMedianCny: null,
      specs: expect.arrayContaining([
        {
          group: 'flight',
          key: 'maxFlightTimeMin',
          label: '最长续航',
          value: 34,
          unit: '分钟',
          betterIs: 'higher',
        },
      ]),
    });
  });

  test.each(['/models/unknown', '/brands/unknown', '/articles/unknown'])(
    '%s is not found',
    async path => {
      expect((await createVisitor().get(path)).status).toBe(404);
    },
  );

  test.each([
    ['mini4pro', [MINI]],
    ['MINI 4 pro', [MINI]],
    ['ＭＩＮＩ　４', [MINI]],
    ['pro大疆', [MINI]],
    ['大疆', [AIR, MINI]],
    ['疆', [AIR, MINI]],
    ['dajiang', [AIR, MINI]],
    ['dji', [AIR, MINI]],
    ['植保', [SPRAYER]],
    ['%', []],
    ['m_ni', []],
    ["'; :q $1 \\", []],
  ])('a search for %s finds %j', async (q, expectedIds) => {
    expect(await listIds('/models', { q })).toEqual(expectedIds);
  });

  test.each([
    [{ brandId: 'xag' }, [SPRAYER]],
    [{ scenario: 'film' }, [AIR]],
    [{ brandId: 'xag', scenario: 'film' }, []],
    [{ q: 'dji', scenario: 'film' }, [AIR]],
    [{ minPriceCny: 4788, maxPriceCny: 4788 }, [MINI]],
    [{ minPriceCny: 4788.01 }, [AIR]],
    [{ minPriceCny: 0 }, [AIR, MINI]],
    [{ maxPriceCny: '' }, [AIR, MINI, SPRAYER]],
    [{ maxWeightG: 249 }, [MINI]],
    [{ minWeightG: 720.5 }, [SPRAYER]],
    [{ ids: `${SPRAYER},unknown,${AIR}` }, [AIR, SPRAYER]],
    [{ ids: '' }, []],
  ])('the filters %j select %j', async (filters, expectedIds) => {
    expect(await listIds('/models', filters)).toEqual(expectedIds);
  });

  test.each([
    ['price', [MINI, AIR, SPRAYER]],
    ['priceDesc', [AIR, MINI, SPRAYER]],
    ['releaseDate', [MINI, AIR, SPRAYER]],
  ])('sorting by %s puts a model without the value last', async (sort, expectedIds) => {
    expect(await listIds('/models', { sort })).toEqual(expectedIds);
  });

  test('a later page continues the list and keeps the total', async () => {
    const { body } = await createVisitor().get('/models?pageSize=2&page=2');
    expect(body).toMatchObject({ items: [{ id: SPRAYER }], page: 2, pageSize: 2, total: 3 });
  });

  test.each(['sort=name', 'minPriceCny=cheap', `q=${'a'.repeat(61)}`])(
    'the query %s is refused',
    async query => {
      expect((await createVisitor().get(`/models?${query}`)).status).toBe(400);
    },
  );

  test('brands are listed in order with their model counts', async () => {
    expect((await createVisitor().get('/brands')).body.items).toMatchObject([
      { id: 'dji', modelCount: 2 },
      { id: 'xag', modelCount: 1 },
    ]);
  });

  test.each([
    [{}, ['registration', 'mini-review']],
    [{ type: 'review' }, ['mini-review']],
    [{ modelId: MINI }, ['mini-review']],
    [{ q: '登记' }, ['registration']],
    [{ q: '%' }, ['registration']],
    [{ q: 'dajiang' }, ['mini-review']],
    [{ brandId: 'dji' }, ['mini-review']],
    [{ q: 'pocket', minPriceCny: 5000 }, []],
  ])('the article filters %j select %j', async (filters, expectedIds) => {
    expect(await listIds('/articles', filters)).toEqual(expectedIds);
  });

  test('an article has the fields of the contract', async () => {
    const { body } = await createVisitor().get('/articles/mini-review');
    expect(articleSchema.strict().parse(body).bodyMarkdown).toBe('Body');
  });

  test('a list of articles omits their bodies', async () => {
    const { body } = await createVisitor().get('/articles');
    expect(JSON.stringify(body)).not.toContain('bodyMarkdown');
  });
}

describeContract('catalog', defineTests, { seedBackend: seedCatalog });
