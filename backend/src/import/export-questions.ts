import type { ExportQuery } from '@hoverbook/core/import/export';
import { createExportRow, EXPORT_HEADER } from '@hoverbook/core/import/questions/export-rows';
import { type DataSource, type EntityManager, Not } from 'typeorm';
import { readQuestionBatches } from './read-question-batches';
import { writeTable } from './write-table';

async function* readRowBatches(manager: EntityManager, { category, chapter }: ExportQuery) {
  const where = { status: Not('retired' as const), ...(chapter && { chapter }) };
  for await (const questions of readQuestionBatches(manager, where)) {
    yield questions
      .filter(({ categories }) => !category || categories.includes(category))
      .map(createExportRow);
  }
}

/** The published and draft questions, as of one moment. */
export function exportQuestions(dataSource: DataSource, query: ExportQuery): Promise<Buffer> {
  return dataSource.transaction('REPEATABLE READ', manager =>
    writeTable(query.format, EXPORT_HEADER, readRowBatches(manager, query)),
  );
}
