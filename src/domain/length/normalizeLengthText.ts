const FRACTION_START = /[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+(?=[/⁄∕])/g;
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

const UNIT_WORDS: [pattern: RegExp, symbol: string][] = [
  [/(?:feet|foot|ft)\.?/g, "'"],
  [/(?:inches|inch|ins|in)\.?/g, '"'],
  [/millimet(?:re|er)s?\.?|mm\./g, 'mm'],
  [/centimet(?:re|er)s?\.?|cm\./g, 'cm'],
  [/met(?:re|er)s?\.?|m\./g, 'm'],
];

const SCRIPT_FRACTION_PARTS = /[⁰¹²³⁴-⁹]+(?=[/⁄∕])|[/⁄∕][₀-₉]+/g;

/** True for a superscript or subscript outside a fraction, which would turn `105²` into 1052. */
export function hasStraySuperscript(text: string): boolean {
  return /[⁰¹²³⁴-⁹₀-₉]/.test(text.replace(SCRIPT_FRACTION_PARTS, ''));
}

/**
 * Reduces typed or pasted text to ASCII digits, `. , / -`, single spaces and the unit symbols
 * `' " mm cm m`. Any other character is kept, so that the parser rejects it.
 */
export function normalizeLengthText(text: string): string {
  const ascii = text
    .replace(INVISIBLE_CHARACTERS, '')
    // Without the space, NFKC would turn `105½` into `1051/2`.
    .replace(FRACTION_START, ' $&')
    .replace(/[‘’‛′‵´`ʹʼ]/g, "'")
    .replace(/[“”„‟″‶ʺ]/g, '"')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/''/g, '"')
    .replace(/[\u2010-\u2015\u2212\u2e3a\u2e3b]/g, '-')
    .replace(/[⁄∕]/g, '/');

  return UNIT_WORDS.reduce((result, [pattern, symbol]) => result.replace(pattern, symbol), ascii)
    .replace(/\s+/g, ' ')
    .replace(/ ?([/'"-]) ?/g, '$1')
    .replace(/', ?/, "'")
    .trim();
}
