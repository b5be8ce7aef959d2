/** A failure whose message is written for the user. */
export class Refusal extends Error {}

/** A refusal's own words, or `otherwise` for a failure that has none fit to show. */
export function messageOf(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}
