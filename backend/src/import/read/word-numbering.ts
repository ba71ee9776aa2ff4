import { DomUtils, parseDocument } from 'htmlparser2';

type XmlElement = ReturnType<typeof DomUtils.getElementsByTagName>[number];

interface ListLevel {
  start: number;
  format: string;
  /** Such as "%1.", in which %1 is the counter of the first level. */
  template: string;
}

const COUNTER_SYMBOLS: Record<string, string> = {
  upperLetter: 'ABCDEFGHIJKLMNOPQRSTUVWXYZ',
  lowerLetter: 'abcdefghijklmnopqrstuvwxyz',
  chineseCounting: '一二三四五六七八九十',
  chineseCountingThousand: '一二三四五六七八九十',
  japaneseCounting: '一二三四五六七八九十',
  decimalEnclosedCircle: '①②③④⑤⑥⑦⑧⑨⑩',
  decimalEnclosedCircleChinese: '①②③④⑤⑥⑦⑧⑨⑩',
};

function getChildValue(element: XmlElement, tagName: string): string | undefined {
  return DomUtils.getElementsByTagName(tagName, element)[0]?.attribs['w:val'];
}

function readLevels(definition: XmlElement): ListLevel[] {
  return DomUtils.getElementsByTagName('w:lvl', definition).map(level => ({
    start: Number(getChildValue(level, 'w:start') ?? 1),
    format: getChildValue(level, 'w:numFmt') ?? 'decimal',
    template: getChildValue(level, 'w:lvlText') ?? '',
  }));
}

/** Word stores no text for automatic numbers and option letters, so they are counted here. */
export class WordNumbering {
  private readonly lists = new Map<
    string | undefined,
    { levels: ListLevel[]; counters: number[] }
  >();

  constructor(numberingXml: string) {
    const document = parseDocument(numberingXml, { xmlMode: true });
    const levelsByDefinitionId = new Map(
      DomUtils.getElementsByTagName('w:abstractNum', document).map(definition => [
        definition.attribs['w:abstractNumId'],
        readLevels(definition),
      ]),
    );
    for (const list of DomUtils.getElementsByTagName('w:num', document)) {
      const levels = levelsByDefinitionId.get(getChildValue(list, 'w:abstractNumId')) ?? [];
      this.lists.set(list.attribs['w:numId'], { levels, counters: [] });
    }
  }

  /** Advances the list's counter, and returns the label that Word shows. */
  createNextLabel(listId: string, levelIndex: number): string {
    const { levels = [], counters = [] } = this.lists.get(listId) ?? {};
    const level = levels[levelIndex];
    if (!level || level.format === 'bullet') return '';
    counters[levelIndex] = (counters[levelIndex] ?? level.start - 1) + 1;
    counters.length = levelIndex + 1;
    const label = level.template.replace(/%(\d)/g, (_, levelNumber) => {
      const count = counters[levelNumber - 1] ?? 1;
      return COUNTER_SYMBOLS[levels[levelNumber - 1]?.format ?? '']?.[count - 1] ?? String(count);
    });
    return `${label} `;
  }
}
