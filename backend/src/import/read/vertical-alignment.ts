const BASE_CHARACTERS = '0123456789+-';
const SCRIPT_CHARACTERS: Record<string, string> = {
  superscript: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻',
  subscript: '₀₁₂₃₄₅₆₇₈₉₊₋',
};

/** Turns raised or lowered digits into their own characters, or 10² would be read as 102. */
export function applyVerticalAlignment(text: string, alignment = ''): string {
  const characters = SCRIPT_CHARACTERS[alignment];
  if (!characters) return text;
  return text.replace(/[\d+-]/g, character =>
    characters.charAt(BASE_CHARACTERS.indexOf(character)),
  );
}
