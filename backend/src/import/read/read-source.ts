import path from 'node:path';
import { IMPORT_FORMATS, type ImportKind, type LineUnit } from '@hoverbook/core/import/import-job';
import { importRefusals } from '@hoverbook/core/import/refusals';
import type { SourceDocument } from '@hoverbook/core/import/source';
import chardet from 'chardet';
import iconv from 'iconv-lite';
import { readArchive } from './read-archive';
import { assertCsvRowCount, readText } from './read-text';
import { readWordDocument, WORD_DOCUMENT_PATH } from './read-word';

export type ImportSource = { fileName: string; bytes: Buffer } | { text: string };

const ARCHIVE_EXTENSIONS = ['xlsx', 'xlsm', 'docx'];
// Android's document providers may give a file no extension.
const TEXT_EXTENSIONS = ['csv', 'tsv', 'txt', 'md', 'markdown', 'json', ''];
const ZIP_SIGNATURE = 'PK\x03\x04';

function describeText(document: SourceDocument) {
  return { document, lineUnit: 'json' in document ? 'item' : 'line' } as const;
}

export async function readSource(
  source: ImportSource,
  kind: ImportKind,
): Promise<{ document: SourceDocument; lineUnit: LineUnit }> {
  if ('text' in source) return describeText(readText(source.text, '', kind));
  const { fileName, bytes } = source;
  const extension = path.extname(fileName).slice(1).toLowerCase();
  if (extension === 'csv') assertCsvRowCount(bytes);

  if (ARCHIVE_EXTENSIONS.includes(extension) || bytes.indexOf(ZIP_SIGNATURE) === 0) {
    const archive = await readArchive(bytes);
    if (archive.has(WORD_DOCUMENT_PATH)) {
      return { document: { sheets: [{ rows: readWordDocument(archive) }] }, lineUnit: 'paragraph' };
    }
    if (archive.has('xl/workbook.xml')) {
      // Loading ExcelJS takes longer than parsing most text files does.
      const { readWorkbook } = await import('./read-workbook');
      const sheets = await readWorkbook(bytes, archive, kind === 'places' ? 'stored' : 'displayed');
      return { document: { sheets }, lineUnit: 'line' };
    }
  } else if (TEXT_EXTENSIONS.includes(extension)) {
    const text = iconv.decode(bytes, chardet.detect(bytes) ?? 'utf-8');
    return describeText(readText(text, extension, kind));
  }
  throw importRefusals.unsupportedFormat(IMPORT_FORMATS[kind].join(', '));
}
