/** What typed text comes to: a value, or a message that names what is wrong. */
export type Parsed<Value> =
  { ok: true; value: Value } | { ok: false; message: string; suggestion?: Value };

export function accept<Value>(value: Value): Parsed<Value> {
  return { ok: true, value };
}

export function refuse(message: string): Parsed<never> {
  return { ok: false, message };
}

/** Evens out what keyboards and pasting vary: wide digits, dashes, spaces and invisible marks. */
export function tidyTyped(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u200B-\u200F\u202A-\u202E\u2066-\u2069]/g, '')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();
}
