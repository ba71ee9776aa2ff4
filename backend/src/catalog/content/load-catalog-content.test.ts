import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { articleInputSchema } from '@hoverbook/core/catalog/article';
import { modelInputSchema } from '@hoverbook/core/catalog/model-input';
import { getSpecValues } from '@hoverbook/core/catalog/specs';
import { getThumbnailUrl } from '@hoverbook/core/common/media-url';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { dump as formatYaml } from 'js-yaml';
import { MODEL_FIELDS } from '../../../../core/test/catalog-factories';
import { startTestServer } from '../../../test/test-server';
import { CONTENT_DIRECTORY } from '../../content/content-files';
import { markContentEdited } from '../../content/shipped-content';
import { CATALOG_CONTENT_KINDS } from '../save-catalog';
import { loadCatalogContent } from './load-catalog-content';

let server;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

const getBody = async url => (await server.createVisitor().get(url)).body;

function loadCatalog(contentDirectory) {
  const mediaDirectory = server.settings.MEDIA_DIR;
  return server.dataSource.transaction(manager =>
    loadCatalogContent({ manager, contentDirectory, mediaDirectory }),
  );
}

describe('the shipped catalog', () => {
  beforeEach(() => loadCatalog(CONTENT_DIRECTORY));

  test("has only models that pass the editor's validation", async () => {
    const { items } = await getBody('/models?pageSize=100');
    const inputs = items.map(model => ({ ...model, specs: getSpecValues(model.specs) }));
    expect(modelInputSchema.array().min(60).safeParse(inputs).error).toBeUndefined();
  });

  test("has only articles that pass the editor's validation", async () => {
    const { items } = await getBody('/articles?pageSize=100');
    const articles = await Promise.all(items.map(({ id }) => getBody(`/articles/${id}`)));
    expect(articleInputSchema.array().min(12).safeParse(articles).error).toBeUndefined();
  });
});

describe('loading again', () => {
  let contentDirectory;

  async function writeContentFile(name, text) {
    await writeFile(path.join(contentDirectory, 'catalog', name), text);
  }

  beforeEach(async () => {
    contentDirectory = await mkdtemp(path.join(tmpdir(), 'hoverbook-content-'));
    for (const name of ['models', 'articles', 'images']) {
      await mkdir(path.join(contentDirectory, 'catalog', name), { recursive: true });
    }
    const texts = { name: 'Sample', description: 'A sample' };
    const model = { ...MODEL_FIELDS, ...texts, id: 'sample', specs: {}, en: texts };
    await writeContentFile(
      'brands.yaml',
      formatYaml([{ id: 'dji', name: '大疆', en: { name: 'DJI' } }]),
    );
    await writeContentFile('models/dji.yaml', formatYaml([model]));
    await writeContentFile('images/sample.webp', 'first picture');
    await writeContentFile('images/sample.thumb.webp', 'thumbnail');
    await loadCatalog(contentDirectory);
  });
  afterEach(() => rm(contentDirectory, { recursive: true }));

  test('writes nothing when nothing has changed', async () => {
    expect(await loadCatalog(contentDirectory)).toEqual({ brands: 0, models: 0, articles: 0 });
  });

  test('publishes a replaced picture under a new URL, and keeps the old one', async () => {
    const [firstUrl] = (await getBody('/models/sample')).images;
    await writeContentFile('images/sample.webp', 'second picture');
    await loadCatalog(contentDirectory);
    const [secondUrl] = (await getBody('/models/sample')).images;

    const files = await Promise.all([firstUrl, secondUrl, getThumbnailUrl(secondUrl)].map(getBody));
    expect(files).toEqual(['first picture', 'second picture', 'thumbnail']);
  });

  test('skips a model that an editor has changed', async () => {
    await markContentEdited(server.dataSource.manager, CATALOG_CONTENT_KINDS.model, 'sample');
    await writeContentFile('images/sample.webp', 'second picture');
    expect((await loadCatalog(contentDirectory)).models).toBe(0);
  });
});
