import { MAX_RECORD_COUNT, MAX_UNPACKED_BYTES } from '@hoverbook/core/import/limits';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import { listMessages, listQuestions } from '../../../core/test/import-sources';
import { createArchive, createWorkbook, readSample } from '../../test/import-files';
import { parseSource } from './parse-source';

const HEADER = ['题干', 'A', 'B', '答案'];
const CLEAN_CSV = readSample('clean.csv').toString();

async function parseFile(fileName, content = readSample(fileName)) {
  const { entries } = await parseSource({
    kind: 'questions',
    source: { fileName, bytes: Buffer.from(content) },
  });
  return entries;
}

/** Stems are compared apart from spaces and an empty answer bracket. */
const getComparedFields = ({ type, stem, options, answer, explanation }) => ({
  type,
  stem: stem.replace(/\s/g, '').replace('（）', ''),
  options,
  answer,
  explanation,
});

function expectSampleBank(entries) {
  const expected = JSON.parse(readSample('expected.json').toString());
  expect(listQuestions(entries).map(getComparedFields)).toEqual(expected.map(getComparedFields));
  expect(entries.filter(({ outcome }) => outcome !== 'added' && outcome !== 'note')).toEqual([]);
}

test.each([
  'clean.csv',
  'excel-gb18030.csv',
  'expected.json',
  'handout.docx',
  'keyed-options.json',
  'marks-and-scores.txt',
  'merged-title.xlsx',
  'notes.md',
  'pasted-column.xlsx',
  'printed-pages.txt',
  'title-bom-semicolons.csv',
])('%s gives the five expected questions', async fileName => {
  expectSampleBank(await parseFile(fileName));
});

test('faulty rows are refused by line with the cause (scenario 16)', async () => {
  expect(listMessages(await parseFile('faulty.csv'))).toEqual([
    [3, 'refused', 'The answer "D" is not among the options'],
    [4, 'refused', 'There is no answer'],
    [5, 'refused', expect.stringContaining('The type "简答题" is not supported')],
    [6, 'duplicate', 'A duplicate of line 2'],
    [7, 'refused', expect.stringContaining('more than one answer')],
    [8, 'outdated', expect.stringContaining('Today: micro is under 0.25 kg')],
  ]);
});

describe('delimited text', () => {
  test.each([
    ['tabs in UTF-16', iconv.encode(CLEAN_CSV.replaceAll(',', '\t'), 'utf-16le', { addBOM: true })],
    ['CR line ends', CLEAN_CSV.replace(/\r?\n/g, '\r')],
    ['a title and empty rows', `题库;第一版\n,,,\n${CLEAN_CSV.replaceAll('\n', '\n,,,\n')}`],
    ['Markdown table borders', CLEAN_CSV.replaceAll(',', ' | ').replace(/^.+/gm, '| $& |')],
  ])('with %s gives the same questions', async (_, content) => {
    expectSampleBank(await parseFile('BANK.CSV', content));
  });

  test.each(['clean.csv', 'notes.md', 'keyed-options.json'])('%s can be pasted', async fileName => {
    const { entries } = await parseSource({
      kind: 'questions',
      source: { text: readSample(fileName).toString() },
    });
    expectSampleBank(entries);
  });

  test('a row is numbered by its first line', async () => {
    const entries = await parseFile(
      'bank.csv',
      `${HEADER}\r\n"第一行\r\n第二行",甲,乙,A\r\n\r\n另一题,甲,乙,B`,
    );
    expect(entries.map(entry => entry.line)).toEqual([2, 5]);
  });

  test('line breaks inside cells do not count toward the row limit', async () => {
    const row = `"${'行\n'.repeat(200)}",甲,乙,A\n`;
    expect(await parseFile('bank.csv', `${HEADER}\n${row.repeat(300)}`)).toHaveLength(300);
  });

  test('a row shifted by an unquoted comma is refused', async () => {
    expect(
      listMessages(await parseFile('bank.csv', `${HEADER}\n起飞前,先看哪个等级,B,A,B`)),
    ).toEqual([[2, 'refused', expect.stringContaining('more cells than the header')]]);
  });
});

describe('a workbook', () => {
  const readQuestions = async (rows, editSheet) =>
    listQuestions(await parseFile('bank.xlsx', await createWorkbook(rows, editSheet)));

  test('gives numbers and dates as they are displayed', async () => {
    const [question] = await readQuestions(
      [HEADER, ['选哪个？', 0.3, new Date('2024-01-01T00:00Z'), 'A']],
      sheet => {
        sheet.getCell('B2').numFmt = '0%';
        sheet.getCell('C2').numFmt = 'yyyy"年"m"月"d"日"';
      },
    );
    expect(question.options).toEqual(['30%', '2024年1月1日']);
  });

  test('keeps a raised digit raised', async () => {
    const power = { richText: [{ text: '10' }, { text: '2', font: { vertAlign: 'superscript' } }] };
    const [question] = await readQuestions([
      HEADER,
      ['哪个是一百？', power, { formula: '100+2', result: 102 }, 'A'],
    ]);
    expect(question.options).toEqual(['10²', '102']);
  });

  test('applies a chapter merged down a column to each row', async () => {
    const rows = [
      [...HEADER, '章节'],
      ['第一问', '甲', '乙', 'A', '气象'],
      ['第二问', '甲', '乙', 'B'],
    ];
    const questions = await readQuestions(rows, sheet => sheet.mergeCells('E2:E3'));
    expect(questions.map(question => question.chapter)).toEqual(['weather', 'weather']);
  });
});

describe('a Word document', () => {
  const createParagraph = (text, properties = '') =>
    `<w:p><w:pPr>${properties}</w:pPr><w:r><w:t>${text}</w:t></w:r></w:p>`;

  test('may number its questions and options automatically', async () => {
    const createLevel = (format, template) =>
      `<w:lvl><w:numFmt w:val="${format}"/><w:lvlText w:val="${template}"/></w:lvl>`;
    const createItem = (text, level) =>
      createParagraph(text, `<w:numPr><w:ilvl w:val="${level}"/><w:numId w:val="1"/></w:numPr>`);
    const createQuestion = stem =>
      createItem(stem, 0) + createItem('百帕', 1) + createItem('安培', 1);
    const bytes = createArchive({
      'word/numbering.xml': `<w:abstractNum w:abstractNumId="0">${createLevel('decimal', '%1.')}${createLevel('upperLetter', '%2.')}</w:abstractNum>
        <w:num w:numId="1"><w:abstractNumId w:val="0"/></w:num>`,
      'word/document.xml':
        createQuestion('气压的单位是（A）') + createQuestion('电流的单位是（B）'),
    });
    expect(listQuestions(await parseFile('bank.docx', bytes))).toMatchObject([
      { stem: '气压的单位是（ ）', options: ['百帕', '安培'], answer: [0] },
      { stem: '电流的单位是（ ）', options: ['百帕', '安培'], answer: [1] },
    ]);
  });

  test('may hold a table', async () => {
    const createRow = cells =>
      `<w:tr>${cells.map(cell => `<w:tc>${createParagraph(cell)}</w:tc>`).join('')}</w:tr>`;
    const bytes = createArchive({
      'word/document.xml': `<w:tbl>${createRow(HEADER)}${createRow(['单位是？', '安培', '百帕', 'B'])}</w:tbl>`,
    });
    expect(listQuestions(await parseFile('bank.docx', bytes))).toMatchObject([
      { options: ['安培', '百帕'], answer: [1] },
    ]);
  });
});

function createArchiveDeclaring(unpackedByteCount) {
  const bytes = createArchive({ 'word/document.xml': ' '.repeat(1000) });
  const sizeFieldOffset = bytes.indexOf('PK\x01\x02') + 24;
  bytes.writeUInt32LE(unpackedByteCount, sizeFieldOffset);
  return bytes;
}

test.each([
  ['no_questions', 'empty.csv', () => ''],
  ['no_questions', 'letter.txt', () => '各位学员：下周停课。'],
  ['unsupported_format', 'bank.xls', () => 'anything'],
  ['unreadable_file', 'cut.xlsx', () => readSample('merged-title.xlsx').subarray(0, 3000)],
  ['invalid_json', 'cut.json', () => '[{"stem":'],
  ['unclosed_quote', 'quote.csv', () => `${HEADER}\n"气压的单位,甲,乙,A`],
  ['too_many_rows', 'long.csv', () => `${HEADER}\n${'题,甲,乙,A\n'.repeat(MAX_RECORD_COUNT + 1)}`],
  [
    'too_many_rows',
    'long.xlsx',
    () =>
      createArchive({
        'xl/workbook.xml': '',
        'xl/worksheets/sheet1.xml': '<row><c><v>1</v></c></row>'.repeat(60_000),
      }),
  ],
  ['unpacked_file_too_large', 'packed.docx', () => createArchiveDeclaring(MAX_UNPACKED_BYTES + 1)],
  ['unreadable_file', 'understated.docx', () => createArchiveDeclaring(10)],
])('refuses with %s for %s', async (code, fileName, createContent) => {
  await expect(parseFile(fileName, createContent())).rejects.toMatchObject({ code });
});
