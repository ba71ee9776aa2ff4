import { createEntry } from '../entries';
import { entryMessages } from '../messages';
import { listFilledCells, removeTrailingEmptyCells, type SourceSheet } from '../source';
import { getCellText, listCells, readTable, type TableRow } from '../table';
import { parseQuestionHeader, type QuestionField } from './columns';
import { parseHeading, parseTitle } from './headings';
import { type OptionList, readOptionList } from './option-values';
import type { RawBank, RawQuestion, Section } from './raw-question';
import { readQuestionRecord } from './read-record';

function readOptionCells(row: TableRow<QuestionField>): OptionList {
  const cells = listCells(row, 'options');
  const options = removeTrailingEmptyCells(cells);
  return options.length > 1 ? { options, hasMisorderedLabel: false } : readOptionList(options[0]);
}

function readRow(row: TableRow<QuestionField>, section: Section): RawQuestion {
  const fields: RawQuestion['fields'] = {};
  for (const field of row.header) {
    if (field) fields[field] = getCellText(row, field);
  }
  const answers = listCells(row, 'answer');
  return readQuestionRecord({ ...row, fields, optionList: readOptionCells(row), answers, section });
}

export function readQuestionTable(sheet: SourceSheet): RawBank {
  const { rows, entries } = readTable(sheet, parseQuestionHeader, ['options', 'answer']);
  const questions: RawQuestion[] = [];
  let section = parseTitle(sheet.name ?? '');
  for (const row of rows) {
    const [firstCell = '', ...otherCells] = listFilledCells(row);
    const isLoneCell = otherCells.length === 0;
    const heading = isLoneCell ? parseHeading(firstCell) : undefined;
    if (heading) {
      section = { ...section, ...heading };
    } else if (isLoneCell && !getCellText(row, 'stem')) {
      entries.push(createEntry(row, 'note', firstCell, entryMessages.ignoredText));
    } else {
      questions.push(readRow(row, section));
    }
  }
  return { questions, entries };
}
