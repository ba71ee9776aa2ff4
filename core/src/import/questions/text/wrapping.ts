export function endsSentence(text: string): boolean {
  return /[。？！?!：:；;)）]$/.test(text);
}

export function startsListItem(text: string): boolean {
  return /^([①-⑳]|[(（]\d{1,2}[)）]|\d{1,2}[.．、](?!\d))/.test(text);
}

function getSeparator(previous: string, next: string): string {
  if (/[。？！：；]$/.test(previous) || startsListItem(next)) return '\n';
  return /[A-Za-z,.?!:;]$/.test(previous) && /^[A-Za-z]/.test(next) ? ' ' : '';
}

/** Joins the lines that a page's width broke, and keeps the breaks between sentences and items. */
export function unwrapLines(text: string): string {
  const lines = text.split('\n').filter(Boolean);
  return lines
    .map((line, index) => (index === 0 ? line : getSeparator(lines[index - 1] ?? '', line) + line))
    .join('');
}
