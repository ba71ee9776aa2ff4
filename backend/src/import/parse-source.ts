import { Refusal } from '@hoverbook/core/common/refusal';
import type { ImportEntry, ImportOptions, LineUnit } from '@hoverbook/core/import/import-job';
import { parsePlaces } from '@hoverbook/core/import/places/parse-places';
import { parseQuestions } from '@hoverbook/core/import/questions/parse-questions';
import { importRefusals } from '@hoverbook/core/import/refusals';
import { type ImportSource, readSource } from './read/read-source';

export interface ImportRequest extends ImportOptions {
  source: ImportSource;
  brandIdsByName?: Map<string, string>;
}

export interface ParsedSource {
  entries: ImportEntry[];
  lineUnit: LineUnit;
}

/** The libraries that read files signal a damaged one with errors of many classes. */
function throwAsRefusal(error: Error): never {
  throw error instanceof Refusal ? error : importRefusals.unreadableFile(error.message);
}

/** Blocks for as long as the file takes. The API and the commands use `parseInChildProcess`. */
export async function parseSource(request: ImportRequest): Promise<ParsedSource> {
  const { kind, source, placeKind, brandIdsByName = new Map() } = request;
  const { document, lineUnit } = await readSource(source, kind).catch(throwAsRefusal);
  if (kind === 'questions') return { entries: parseQuestions(document), lineUnit };
  if ('json' in document) throw importRefusals.noPlaces();
  return {
    entries: parsePlaces(document.sheets, { defaultKind: placeKind, brandIdsByName }),
    lineUnit,
  };
}
