import { PassThrough } from 'node:stream';
import { buffer as readBuffer } from 'node:stream/consumers';
import { escapeFormula, type TableFormat } from '@hoverbook/core/import/export';
import { stringify as formatCsv } from 'csv-stringify/sync';

type RowBatches = AsyncIterable<string[][]> | Iterable<string[][]>;

const COLUMN_WIDTH = 28;
// Excel then keeps what is typed as text: a phone's leading zero, or an option such as 1/2.
const TEXT_STYLE = { numFmt: '@' };

async function writeCsv(header: string[], batches: RowBatches): Promise<Buffer> {
  // Excel reads a CSV file as UTF-8 only when it starts with a byte order mark.
  const chunks = [Buffer.from(formatCsv([header], { bom: true }))];
  for await (const rows of batches) {
    const escapedRows = rows.map(cells => cells.map(escapeFormula));
    chunks.push(Buffer.from(formatCsv(escapedRows, { quoted: true })));
  }
  return Buffer.concat(chunks);
}

/** In xlsx, `_x0041_` is an escape for "A". ExcelJS decodes it, but does not encode it. */
function escapeCellText(text: string): string {
  return text.replace(/_(?=x[\dA-F]{4}_)/gi, '_x005F_');
}

async function writeWorkbook(header: string[], batches: RowBatches): Promise<Buffer> {
  // Loaded on first use, which keeps it out of the API's start-up time.
  const { default: ExcelJS } = await import('exceljs');
  const stream = new PassThrough();
  const bytes = readBuffer(stream);
  const workbook = new ExcelJS.stream.xlsx.WorkbookWriter({
    stream,
    useStyles: true,
    useSharedStrings: true,
  });
  const worksheet = workbook.addWorksheet('Hoverbook', { views: [{ state: 'frozen', ySplit: 1 }] });
  worksheet.columns = header.map(title => ({
    header: title,
    width: COLUMN_WIDTH,
    style: TEXT_STYLE,
  }));
  worksheet.getRow(1).font = { bold: true };
  worksheet.getRow(1).alignment = { wrapText: true };
  for await (const rows of batches) {
    for (const cells of rows)
      worksheet.addRow(cells.map(cell => escapeCellText(cell) || null)).commit();
  }
  await workbook.commit();
  return bytes;
}

export function writeTable(
  format: TableFormat,
  header: string[],
  batches: RowBatches = [],
): Promise<Buffer> {
  return format === 'csv' ? writeCsv(header, batches) : writeWorkbook(header, batches);
}
