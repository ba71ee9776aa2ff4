import * as z from 'zod';
import { categorySchema } from '../exam/category-schemas';
import { CHAPTERS } from '../exam/chapters';
import { IMPORT_KINDS } from './import-job';

export const TABLE_FORMATS = ['xlsx', 'csv'] as const;
export type TableFormat = (typeof TABLE_FORMATS)[number];

export const TABLE_MIME_TYPES: Record<TableFormat, string> = {
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  csv: 'text/csv',
};

const formatSchema = z.enum(TABLE_FORMATS).default('xlsx');

export const exportQuerySchema = z.object({
  format: formatSchema,
  category: categorySchema.nullish(),
  chapter: z.enum(CHAPTERS).nullish(),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export const templateQuerySchema = z.object({ kind: z.enum(IMPORT_KINDS), format: formatSchema });
export type TemplateQuery = z.infer<typeof templateQuerySchema>;

// Leading apostrophes are part of the pattern so that the escape is reversible for every text.
const FORMULA_PATTERN = /^'*[=+\-@＝＋－＠]/;

/** Keeps a spreadsheet from evaluating a CSV cell. */
export function escapeFormula(cell: string): string {
  return FORMULA_PATTERN.test(cell) ? `'${cell}` : cell;
}

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
