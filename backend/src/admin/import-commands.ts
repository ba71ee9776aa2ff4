import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Refusal } from '@hoverbook/core/common/refusal';
import {
  DEFAULT_CATEGORY,
  LICENCE_CATEGORIES,
  type LicenceCategory,
} from '@hoverbook/core/exam/categories';
import { CHAPTERS } from '@hoverbook/core/exam/chapters';
import { DATUMS } from '@hoverbook/core/geo/datums';
import { type ExportQuery, TABLE_FORMATS } from '@hoverbook/core/import/export';
import {
  IMPORT_FORMATS,
  type ImportDefaults,
  type ImportKind,
} from '@hoverbook/core/import/import-job';
import { MAX_FILE_BYTES } from '@hoverbook/core/import/limits';
import { importRefusals } from '@hoverbook/core/import/refusals';
import { PLACE_KINDS, type PlaceKind } from '@hoverbook/core/places/place';
import { type Command, Option } from 'commander';
import type { DataSource } from 'typeorm';
import { splitIntoBatches } from '../database/batches';
import { exportQuestions } from '../import/export-questions';
import type { ParsedSource } from '../import/parse-source';
import { parseInChildProcess } from '../import/parser-process';
import { commitImport, previewImport } from '../import/run-import';
import { OperatorError } from '../operator-error';
import { formatJsonReport, formatTextReport } from './import-report';
import { runWithDatabase } from './run-with-database';

interface ImportFlags extends Pick<ImportDefaults, 'chapter' | 'datum'> {
  dryRun?: boolean;
  json?: boolean;
  category?: LicenceCategory[];
  kind?: PlaceKind;
}

/** A refused file, or a path that cannot be read or written, needs no stack trace. */
function throwAsOperatorError(error: Error): never {
  throw error instanceof Refusal || 'syscall' in error ? new OperatorError(error.message) : error;
}

async function readSourceFile(filePath: string) {
  if ((await stat(filePath)).size > MAX_FILE_BYTES) throw importRefusals.tooManyBytes();
  return { fileName: path.basename(filePath), bytes: await readFile(filePath) };
}

function saveRecords(
  dataSource: DataSource,
  kind: ImportKind,
  preview: ParsedSource,
  defaults: ImportDefaults,
) {
  const entries = preview.entries.filter(entry => entry.question ?? entry.place);
  const onProgress = (count: number) => console.error(`Saving: ${count} of ${entries.length}`);
  return dataSource.transaction(manager =>
    commitImport(manager, { kind, batches: splitIntoBatches(entries), defaults, onProgress }),
  );
}

async function importFile(kind: ImportKind, filePath: string, flags: ImportFlags): Promise<void> {
  const request = { kind, placeKind: flags.kind, source: await readSourceFile(filePath) };
  const defaults = { categories: flags.category, chapter: flags.chapter, datum: flags.datum };
  const formatReport = flags.json ? formatJsonReport : formatTextReport;
  const printReport = (preview: ParsedSource, savedCount: number | null) =>
    console.log(formatReport({ ...preview, kind, defaults, savedCount }));

  if (flags.dryRun && !process.env.DATABASE_URL) {
    printReport(await parseInChildProcess(request), null);
    console.error('DATABASE_URL is not set, so the file was not compared with a database.');
    return;
  }
  await runWithDatabase(async dataSource => {
    const preview = await previewImport(dataSource.manager, request);
    printReport(
      preview,
      flags.dryRun ? null : await saveRecords(dataSource, kind, preview, defaults),
    );
  });
}

async function exportFile(filePath: string, filters: Omit<ExportQuery, 'format'>): Promise<void> {
  const format = TABLE_FORMATS.find(name => filePath.toLowerCase().endsWith(`.${name}`));
  if (!format) throw new OperatorError(`FILE must end in .xlsx or .csv, got "${filePath}".`);
  await runWithDatabase(async dataSource => {
    await writeFile(filePath, await exportQuestions(dataSource, { ...filters, format }));
    console.log(`Wrote ${filePath}.`);
  });
}

function addImportCommand(program: Command, kind: ImportKind): Command {
  return program
    .command(`import-${kind}`)
    .description(`add the ${kind} of a file (${IMPORT_FORMATS[kind].join(', ')})`)
    .argument('<FILE>')
    .option('--dry-run', 'report without saving')
    .option('--json', 'print the report as JSON')
    .action((filePath, flags) => importFile(kind, filePath, flags).catch(throwAsOperatorError));
}

export function addImportCommands(program: Command): void {
  const createDefaultOption = (flags: string, choices: readonly string[]) =>
    new Option(flags, 'for the rows that have none').choices(choices);

  addImportCommand(program, 'questions')
    .addOption(
      createDefaultOption('--category <CATEGORY...>', LICENCE_CATEGORIES).default([
        DEFAULT_CATEGORY,
      ]),
    )
    .addOption(createDefaultOption('--chapter <CHAPTER>', CHAPTERS).default('systems'));
  addImportCommand(program, 'places')
    .addOption(createDefaultOption('--kind <KIND>', PLACE_KINDS))
    .addOption(createDefaultOption('--datum <DATUM>', DATUMS).default('wgs84'));
  program
    .command('export-questions')
    .description('write the published and draft questions to an xlsx or csv file')
    .argument('<FILE>')
    .addOption(
      new Option('--category <CATEGORY>', 'only this category').choices(LICENCE_CATEGORIES),
    )
    .addOption(new Option('--chapter <CHAPTER>', 'only this chapter').choices(CHAPTERS))
    .action((filePath, filters) => exportFile(filePath, filters).catch(throwAsOperatorError));
}
