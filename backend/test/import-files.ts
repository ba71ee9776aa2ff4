import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import ExcelJS from 'exceljs';
import { strToU8, zipSync } from 'fflate';

export const getSamplePath = (fileName: string) =>
  fileURLToPath(new URL(`fixtures/import/${fileName}`, import.meta.url));

export const readSample = (fileName: string) => readFileSync(getSamplePath(fileName));

export async function createWorkbook(
  rows: unknown[][],
  editSheet?: (sheet: ExcelJS.Worksheet) => void,
) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Sheet1');
  sheet.addRows(rows);
  editSheet?.(sheet);
  return Buffer.from(await workbook.xlsx.writeBuffer());
}

export function createArchive(textsByPath: Record<string, string>) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)]);
  return Buffer.from(zipSync(Object.fromEntries(entries), { level: 1 }));
}

export function previewFile(
  editor,
  fileName: string,
  bytes: Buffer | string,
  query = 'kind=questions',
) {
  const form = new FormData();
  form.append('file', new Blob([bytes]), fileName);
  return editor.post(`/imports?${query}`, form);
}
