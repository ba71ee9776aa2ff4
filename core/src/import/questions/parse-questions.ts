import { createEntry, sortEntries } from '../entries';
import type { ImportEntry } from '../import-job';
import { entryMessages } from '../messages';
import { importRefusals } from '../refusals';
import {
  assertRecordCount,
  getRowText,
  listFilledCells,
  type SourceDocument,
  type SourceRow,
  type SourceSheet,
} from '../source';
import { detectAnswerStyle } from './answers';
import { parseQuestionHeader } from './columns';
import { markRepeatedQuestions } from './duplicates';
import { findLeadingLabel } from './options';
import type { RawBank, RawQuestion } from './raw-question';
import { readQuestionJson } from './read-json';
import { readQuestionTable } from './read-table';
import { readScope, resolveQuestion } from './resolve-question';
import { readQuestionText } from './text/read-text';

/** Nothing in such a table says which cell is the answer, and running text would be a misreading. */
function isUnlabelledTable(rows: SourceRow[]): boolean {
  const unlabelledRows = rows
    .map(listFilledCells)
    .filter(cells => cells.length > 2 && !cells.some(cell => findLeadingLabel(cell) === 0));
  return unlabelledRows.length > rows.length / 2;
}

function readSheet(sheet: SourceSheet): RawBank {
  const { rows } = sheet;
  if (rows.some(row => parseQuestionHeader(row.cells))) return readQuestionTable(sheet);
  if (!isUnlabelledTable(rows)) return readQuestionText(sheet);
  const entries = rows.map(row =>
    createEntry(row, 'refused', getRowText(row), entryMessages.noHeader),
  );
  return { questions: [], entries };
}

/** One note for each distinct chapter or category name that is not recognised. */
function listScopeNotes(questions: RawQuestion[]): ImportEntry[] {
  const messages = {
    chapter: entryMessages.unknownChapter,
    categories: entryMessages.unknownCategories,
  };
  return (['chapter', 'categories'] as const).flatMap(field => {
    const seenNames = new Set<string>();
    return questions.flatMap(question => {
      const name = question.fields[field];
      if (!name || seenNames.has(name)) return [];
      seenNames.add(name);
      return readScope(question)[field] ? [] : createEntry(question, 'note', name, messages[field]);
    });
  });
}

function resolveBank({ questions, entries }: RawBank): ImportEntry[] {
  const style = detectAnswerStyle(questions);
  return [
    ...questions.flatMap(question => resolveQuestion(question, style)),
    ...entries,
    ...listScopeNotes(questions),
  ];
}

/** Gives every question of `document` one entry, and everything else that is left out a note. */
export function parseQuestions(document: SourceDocument): ImportEntry[] {
  const sheets = 'sheets' in document ? document.sheets : [];
  const banks = 'json' in document ? [readQuestionJson(document.json)] : sheets.map(readSheet);
  assertRecordCount(banks.reduce((count, bank) => count + bank.questions.length, 0));

  const entries = banks.flatMap(resolveBank);
  if (entries.every(entry => entry.outcome === 'note')) throw importRefusals.noQuestions();
  return markRepeatedQuestions(
    sortEntries(
      entries,
      sheets.map(sheet => sheet.name),
    ),
  );
}
