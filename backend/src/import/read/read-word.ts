import { OBJECT_MARKER, type SourceRow } from '@hoverbook/core/import/source';
import { Parser } from 'htmlparser2';
import type { Archive } from './read-archive';
import { applyVerticalAlignment } from './vertical-alignment';
import { WordNumbering } from './word-numbering';

export const WORD_DOCUMENT_PATH = 'word/document.xml';

const ELEMENT_TEXTS: Record<string, string> = {
  'w:tab': ' ',
  'w:br': '\n',
  'w:cr': '\n',
  'w:noBreakHyphen': '-',
  'a:blip': OBJECT_MARKER,
  'v:imagedata': OBJECT_MARKER,
  'm:oMath': OBJECT_MARKER,
  'w:sym': OBJECT_MARKER,
};

/** Collects a row for each paragraph outside a table, and for each row of a table. */
class DocumentHandler {
  readonly rows: SourceRow[] = [];
  private cells: string[] = [];
  private text = '';
  private tableDepth = 0;
  private listLevel = 0;
  private alignment: string | undefined;
  private isInText = false;

  constructor(private readonly numbering: WordNumbering) {}

  onopentag(name: string, { 'w:val': value = '' }: Record<string, string>): void {
    this.text += ELEMENT_TEXTS[name] ?? '';
    this.isInText = name === 'w:t';
    if (name === 'w:tbl') this.tableDepth += 1;
    if (name === 'w:r' || name === 'w:vertAlign') this.alignment = value;
    if (name === 'w:numPr' || name === 'w:ilvl') this.listLevel = Number(value);
    if (name === 'w:numId') this.text += this.numbering.createNextLabel(value, this.listLevel);
  }

  ontext(text: string): void {
    if (this.isInText) this.text += applyVerticalAlignment(text, this.alignment);
  }

  onclosetag(name: string): void {
    this.isInText = false;
    if (name === 'w:tbl') this.tableDepth -= 1;
    if (name === 'w:p') this.text += '\n';
    const isBodyParagraph = name === 'w:p' && this.tableDepth === 0;
    if (isBodyParagraph || (name === 'w:tc' && this.tableDepth === 1)) {
      this.cells.push(this.text.trim());
      this.text = '';
    }
    if (isBodyParagraph || (name === 'w:tr' && this.tableDepth === 1)) {
      this.rows.push({ line: this.rows.length + 1, cells: this.cells });
      this.cells = [];
    }
  }
}

/** Converters such as mammoth drop automatic option letters, to which the answers refer. */
export function readWordDocument(archive: Archive): SourceRow[] {
  const readPart = (partPath: string) => archive.get(partPath)?.toString() ?? '';
  const handler = new DocumentHandler(new WordNumbering(readPart('word/numbering.xml')));
  new Parser(handler, { xmlMode: true }).end(readPart(WORD_DOCUMENT_PATH));
  return handler.rows;
}
