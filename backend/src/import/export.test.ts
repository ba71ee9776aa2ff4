import { questionInputSchema } from '@hoverbook/core/exam/question';
import { findOutdatedRule } from '@hoverbook/core/import/questions/outdated-law';
import ExcelJS from 'exceljs';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { listQuestions } from '../../../core/test/import-sources';
import { previewFile } from '../../test/import-files';
import { startTestServer } from '../../test/test-server';
import { CONTENT_DIRECTORY } from '../content/content-files';
import { readExamContent } from '../exam/content/exam-content-files';
import { saveQuestions } from '../exam/save-questions';
import { parseSource } from './parse-source';
import { writeTable } from './write-table';

// Every part resembles something that a spreadsheet evaluates or that the importer cleans up.
const EDGE_CASE_QUESTION = {
  id: 'edge-case',
  categories: ['vtol-vlos'],
  chapter: 'teaching',
  type: 'multi',
  stem: '=SUM(A1) **加粗**\n"引号"，_x0041_（A）[1分]',
  options: ['A. +1', 'B. @2', "'=3", '-4', '007'],
  answer: [1],
  yearTag: 2025,
  status: 'draft',
};

let server;
let editor;
let shippedQuestions;

beforeAll(async () => {
  server = await startTestServer();
  editor = await server.signInEditor();
  shippedQuestions = (await readExamContent(CONTENT_DIRECTORY)).questions;
  const writes = [...shippedQuestions, EDGE_CASE_QUESTION].map(question => ({
    id: question.id,
    content: questionInputSchema.parse(question),
  }));
  await server.dataSource.transaction(manager => saveQuestions(manager, writes));
});
afterAll(() => server.close());

async function downloadFile(path) {
  const response = await fetch(server.url + path, {
    headers: { 'accept-language': 'en', authorization: `Bearer ${editor.token}` },
  });
  return Buffer.from(await response.arrayBuffer());
}

const readBank = ({ dataSource }) =>
  dataSource.query('SELECT content FROM questions ORDER BY sort_order');
const readSheet = async bytes => (await new ExcelJS.Workbook().xlsx.load(bytes)).worksheets[0];

test('no shipped question matches an outdated rule', () => {
  expect(shippedQuestions.filter(findOutdatedRule).map(question => question.id)).toEqual([]);
});

describe.each(['xlsx', 'csv'])('%s', format => {
  const downloadBank = () => downloadFile(`/exports/questions?format=${format}`);

  test('an export imports into an empty bank unchanged (scenario 16)', async () => {
    const emptyServer = await startTestServer();
    onTestFinished(() => emptyServer.close());
    const otherEditor = await emptyServer.signInEditor();
    const { body: job } = await previewFile(otherEditor, `bank.${format}`, await downloadBank());
    await otherEditor.post(`/imports/${job.id}/commit`, {});
    expect(await readBank(emptyServer)).toEqual(await readBank(server));
  });

  test('an export adds nothing to its own bank (scenario 16)', async () => {
    const { body: job } = await previewFile(editor, `bank.${format}`, await downloadBank());
    expect(job.counts).toEqual({
      added: 0,
      outdated: 0,
      duplicate: shippedQuestions.length + 1,
      refused: 0,
      note: 0,
    });
  });

  test('symbols and line breaks inside cells are preserved (scenario 17)', async () => {
    const expected = {
      stem: '面积为2 m²（）\n①速度<100km/h\n②高度>50 m',
      options: ['①', '①和②\n都是'],
      explanation: 'a & b\n\n"c"',
    };
    const row = [expected.stem, ...expected.options, 'B', expected.explanation];
    const bytes = await writeTable(format, ['题干', 'A', 'B', '答案', '解析'], [[row]]);
    const { entries } = await parseSource({
      kind: 'questions',
      source: { fileName: `bank.${format}`, bytes },
    });
    expect(listQuestions(entries)).toMatchObject([expected]);
  });
});

describe('a cell that starts with =', () => {
  const FILTERS = 'category=vtol-vlos&chapter=teaching';

  test('is a string in xlsx', async () => {
    const sheet = await readSheet(await downloadFile(`/exports/questions?format=xlsx&${FILTERS}`));
    expect(sheet.getCell('B2').value).toBe(EDGE_CASE_QUESTION.stem);
  });

  test('is escaped in csv', async () => {
    expect(String(await downloadFile(`/exports/questions?format=csv&${FILTERS}`))).toContain(
      `,"'=SUM(A1)`,
    );
  });
});

test('the places template formats its phone column as text', async () => {
  const sheet = await readSheet(await downloadFile('/exports/template?kind=places'));
  expect([sheet.getCell('C1').value, sheet.getColumn('C').numFmt]).toEqual(['Phone', '@']);
});
