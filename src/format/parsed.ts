/** What typed text comes to: a value, or a message that names what is wrong. */
export type Parsed<Value> =
  { ok: true; value: Value } | { ok: false; message: string; suggestion?: Value };

export function accept<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refuse(message: string): Parsed<never> {
  return { ok: false, message };
}

const SUPERSCRIPT_DIGITS = /[¹²³⁰⁴-⁹]+/g;
/** Arabic and Persian number pads type these. A digit's value is its code point modulo 16. */
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

/**
 * Normalizes digits, dashes, spaces and invisible marks. A superscript keeps a caret, because NFKC
 * alone would turn "10²" into "102".
 */
export function tidyTyped(text: string): string {
  return text
    .replace(SUPERSCRIPT_DIGITS, '^$&')
    .normalize('NFKC')
    .replace(ARABIC_INDIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}

// At most two decimal zeros: "1.000" can mean one or one thousand.
const INTEGER_PATTERN = /^([+-]?(?:\d+|[1-9]\d{0,2}(?:[, '’]\d{3})+))(?:[.,]0{0,2})?$/;

/** Parses "025", "+25", "25,0" or "1,000" from `tidyTyped`. Returns NaN for any other text. */
export function parseInteger(text: string): number {
  return Number(INTEGER_PATTERN.exec(text)?.[1]?.replace(/[, '’]/g, ''));
}
