import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@hoverbook/core/common/time';
import { convertDatum } from '@hoverbook/core/geo/datums';
import { MAX_FILE_BYTES } from '@hoverbook/core/import/limits';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { createApiClient } from '../../test/api-client';
import { createRecord } from '../../test/editor-records';
import { createWorkbook, previewFile, readSample } from '../../test/import-files';
import { startTestServer } from '../../test/test-server';
import { BATCH_SIZE } from '../database/batches';

const DEFAULTS = { categories: ['vtol-bvlos'], chapter: 'planning' };

let server;
let editor;

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signInEditor();
});
afterAll(() => server.close());

/** A table of questions that a search for `tag` finds. */
function createBank(questionCount = 2) {
  const tag = randomUUID();
  const rows = Array.from({ length: questionCount }, (_, index) => `题${tag}第${index}问,甲,乙,A,`);
  return { tag, text: ['题干,A,B,答案,章节', ...rows].join('\n') };
}

const previewText = async text =>
  (await editor.post('/imports/text', { kind: 'questions', text })).body;
const commitJob = (job, defaults = DEFAULTS) => editor.post(`/imports/${job.id}/commit`, defaults);
const findQuestions = async tag => (await editor.get(`/questions?q=${tag}`)).body.items;

describe('a preview', () => {
  test('counts each outcome', async () => {
    const { body } = await previewFile(editor, 'faulty.csv', readSample('faulty.csv'));
    expect(body.counts).toEqual({ added: 1, outdated: 1, duplicate: 1, refused: 4, note: 0 });
  });

  test('lists the entries of one outcome by line', async () => {
    const { body: job } = await previewFile(editor, 'faulty.csv', readSample('faulty.csv'));
    const { body } = await editor.get(`/imports/${job.id}/entries?outcome=refused`);
    expect(body.items.map(entry => entry.line)).toEqual([3, 4, 5, 7]);
  });

  test('saves no question', async () => {
    const { tag, text } = createBank();
    await previewText(text);
    expect(await findQuestions(tag)).toEqual([]);
  });

  test('refuses a row with text that cannot be stored', async () => {
    const json = '[{"stem":"a\\u0000\\ud800","options":["x","y"],"answer":"A","\\u0000":1}]';
    expect((await previewFile(editor, 'bank.json', json)).body.counts.refused).toBe(1);
  });

  test('of a file over the size limit is refused', async () => {
    const response = await previewFile(editor, 'bank.csv', Buffer.alloc(MAX_FILE_BYTES + 1));
    expect(response).toMatchObject({ status: 413, body: { code: 'file_too_large' } });
  });

  test('of a damaged file gives the parser’s refusal', async () => {
    const response = await previewFile(editor, 'bank.xlsx', 'not a workbook');
    expect(response).toMatchObject({ status: 400, body: { code: 'unreadable_file' } });
  });

  test('is hidden from other editors', async () => {
    const job = await previewText(createBank().text);
    const otherEditor = await server.signInEditor();
    expect((await otherEditor.get(`/imports/${job.id}/entries`)).status).toBe(404);
  });

  test('expires after a day', async () => {
    const job = await previewText(createBank().text);
    server.clock.advanceTime(DAY_MS);
    expect((await commitJob(job)).body.code).toBe('preview_expired');
  });
});

describe('a commit', () => {
  test('uses the chosen scope only where the file has none', async () => {
    const { tag, text } = createBank();
    await commitJob(await previewText(`${text}气象`));
    expect(await findQuestions(tag)).toMatchObject([DEFAULTS, { ...DEFAULTS, chapter: 'weather' }]);
  });

  test('is refused without a default that the file needs', async () => {
    const response = await commitJob(await previewText(createBank().text), {
      categories: ['vtol-vlos'],
    });
    expect(response).toMatchObject({
      status: 400,
      body: { message: expect.stringContaining('chapter') },
    });
  });

  test('holds outdated law as a draft', async () => {
    const tag = randomUUID();
    await commitJob(await previewText(`1.执照的有效期是2年，编号${tag}。\n答案：对`));
    expect((await editor.get(`/questions?status=draft&q=${tag}`)).body.total).toBe(1);
  });

  test('can be repeated with the same result', async () => {
    const job = await previewText(createBank().text);
    await commitJob(job);
    expect((await commitJob(job)).body.savedCount).toBe(2);
  });

  test('skips what another import added since the preview', async () => {
    const { text } = createBank();
    const [firstJob, secondJob] = await Promise.all([previewText(text), previewText(text)]);
    await commitJob(firstJob);
    expect((await commitJob(secondJob)).body.savedCount).toBe(0);
  });

  test('works on another copy of the API', async () => {
    const otherServer = await startTestServer({
      environment: server.environment,
      clock: server.clock,
    });
    onTestFinished(() => otherServer.close());
    const job = await previewText(createBank().text);
    const response = await createApiClient(otherServer.url, editor.token).post(
      `/imports/${job.id}/commit`,
      DEFAULTS,
    );
    expect(response.body.savedCount).toBe(2);
  });
});

describe('a commit that fails in its second batch', () => {
  const { tag, text } = createBank(BATCH_SIZE + 1);
  let job;

  beforeAll(async () => {
    await server.dataSource.query(
      `ALTER TABLE questions ADD CHECK (content ->> 'stem' <> '题${tag}第${BATCH_SIZE}问')`,
    );
    job = await previewText(text);
    await commitJob(job);
  });

  test('saves nothing', async () => {
    expect(await findQuestions(tag)).toEqual([]);
  });

  test('had published its progress outside the transaction', async () => {
    expect((await editor.get(`/imports/${job.id}`)).body).toMatchObject({
      processedCount: BATCH_SIZE,
      savedCount: null,
    });
  });
});

describe('importing a file again', () => {
  test('adds nothing', async () => {
    const { text } = createBank();
    await commitJob(await previewText(text));
    expect((await previewText(text)).counts).toMatchObject({ added: 0, duplicate: 2 });
  });

  test('does not restore the wording that an editor corrected', async () => {
    const { tag, text } = createBank(1);
    await commitJob(await previewText(text));
    const [question] = await findQuestions(tag);
    const { status } = await editor.put(`/questions/${question.id}`, {
      ...question,
      stem: '改过的题干',
    });
    expect([status, (await previewText(text)).counts.added]).toEqual([200, 0]);
  });
});

describe('places', () => {
  const HEADER = ['名称', '电话', '城市', '地址', '纬度', '经度'];

  async function previewPlace(row) {
    const bytes = await createWorkbook(
      [HEADER, row],
      sheet => (sheet.getCell('E2').numFmt = '0.0'),
    );
    return (await previewFile(editor, 'places.xlsx', bytes, 'kind=places&placeKind=repair')).body;
  }
  const findPlace = async city =>
    (await editor.get(`/places?kind=repair&city=${city}`)).body.items[0];

  test('keep the leading zero of a phone number', async () => {
    await commitJob(
      await previewPlace(['示例维修站', '02800000003', '成都', '示例路3号', 30.5744, 103.9237]),
      { datum: 'wgs84' },
    );
    expect((await findPlace('成都')).phone).toBe('02800000003');
  });

  test('are converted from the chosen datum with every stored decimal', async () => {
    await commitJob(
      await previewPlace(['示例维修站', '0755-00000001', '深圳', '示例路1号', 22.5431, 114.0579]),
      { datum: 'gcj02' },
    );
    const expected = convertDatum({ lat: 22.5431, lng: 114.0579 }, 'gcj02', 'wgs84');
    expect((await findPlace('深圳')).lat).toBeCloseTo(expected.lat, 5);
  });

  test('omit a brand that was deleted after the preview', async () => {
    const brand = await createRecord(editor, 'brands');
    const row = ['示例维修站', '029-00000004', '西安', '示例路4号', 34.3416, 108.9398, brand.name];
    const bytes = await createWorkbook([[...HEADER, '品牌'], row]);
    const { body: job } = await previewFile(
      editor,
      'places.xlsx',
      bytes,
      'kind=places&placeKind=repair',
    );
    await editor.delete(`/brands/${brand.id}`);
    await commitJob(job, { datum: 'wgs84' });
    expect((await findPlace('西安')).brandIds).toEqual([]);
  });

  test('are not added twice', async () => {
    const row = ['示例维修站', '010-00000002', '北京', '示例街2号', 39.9593, 116.2981];
    await commitJob(await previewPlace(row), { datum: 'wgs84' });
    expect((await previewPlace(row)).counts).toMatchObject({ added: 0, duplicate: 1 });
  });
});
