import { z } from 'zod/v3';
import type { Parsed } from '@/format/parsed';

/** A form field that holds text and yields what a parser of format/ makes of it. */
export function parsedText<Value>(
  parse: (text: string) => Parsed<Value>,
): z.ZodType<Value, z.ZodTypeDef, string> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if (parsed.ok) return parsed.value;
    context.addIssue({ code: 'custom', message: parsed.message });
    return z.NEVER;
  });
}
