import { parseQuestions } from '../src/import/questions/parse-questions';

export const createSheet = (rows: string[][], name?: string) => ({
  name,
  rows: rows.map((cells, index) => ({ line: index + 1, sheet: name, cells })),
});

export const parseTable = (rows: string[][]) => parseQuestions({ sheets: [createSheet(rows)] });
export const parseText = (text: string) => parseTable(text.split('\n').map(line => [line]));
export const parseJson = (json: unknown) => parseQuestions({ json });

export const listQuestions = entries => entries.flatMap(entry => entry.question ?? []);

/** `[line, outcome, English message]` for each entry that has a message. */
export const listMessages = entries =>
  entries
    .filter(entry => entry.message)
    .map(entry => [entry.line, entry.outcome, entry.message.en]);
