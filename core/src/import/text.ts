const INVISIBLE_PATTERN = /[\u00ad\u200b\u200c\u200e\u200f\u2060\ufeff]/g;
const KANGXI_RADICAL_PATTERN = /[\u2f00-\u2fd5]/g;
const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
const DAMAGED_CHARACTER_PATTERN = /[\0\ufffd\p{Surrogate}]/u;

// PDF fonts also substitute these radicals, which NFKC leaves alone or maps to a traditional form.
const SIMPLIFIED_RADICALS = '⺠⻄⻅⻆⻉⻋⻓⻔⻘⻙⻚⻛⻜⻝⻢⻣⻤⻥⻦⻧⻨⻩⻬⻮⻰⻳⼾';
const SIMPLIFIED_CHARACTERS = '民西见角贝车长门青韦页风飞食马骨鬼鱼鸟卤麦黄齐齿龙龟户';
const SIMPLIFIED_RADICAL_PATTERN = new RegExp(`[${SIMPLIFIED_RADICALS}]`, 'g');

/** Removes the traces of PDFs and web pages. NFKC on all of `text` would also flatten ① and m². */
export function cleanText(text: string): string {
  return text
    .replace(INVISIBLE_PATTERN, '')
    .replace(/\r\n?/g, '\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(SIMPLIFIED_RADICAL_PATTERN, radical =>
      SIMPLIFIED_CHARACTERS.charAt(SIMPLIFIED_RADICALS.indexOf(radical)),
    )
    .replace(KANGXI_RADICAL_PATTERN, radical => radical.normalize('NFKC'))
    .trim();
}

/** Keeps longer runs, which mask a word, and the power operator between digits. */
export function removeBoldMarks(text: string): string {
  return text.replace(/\d\*\*\d|\*{2,}/g, match => (match === '**' ? '' : match));
}

/** Maps full-width ASCII forms to ASCII. The length is unchanged, so offsets stay valid. */
export function foldWidth(text: string): string {
  return text.replace(FULL_WIDTH_PATTERN, character => character.normalize('NFKC'));
}

/** The form in which headers and enumerated values are compared. */
export function normalizeName(name: string): string {
  return cleanText(name)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

export function splitNames(list: string): string[] {
  return list
    .split(/[,，、;；|/\n]/)
    .map(name => name.trim())
    .filter(Boolean);
}

export function hasDamagedCharacters(text: string): boolean {
  return DAMAGED_CHARACTER_PATTERN.test(text);
}

/** A single-line excerpt that PostgreSQL can store. */
export function truncateText(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  const excerpt = line.length > maxLength ? `${line.slice(0, maxLength)}…` : line;
  return excerpt.split(DAMAGED_CHARACTER_PATTERN).join('\ufffd');
}
