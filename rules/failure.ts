/** A failure whose message is written for the person using the app. */
export class Refusal extends Error {}

export function explain(error: unknown, otherwise: string): string {
  return error instanceof Refusal ? error.message : otherwise;
}

export const explainUnread = (error: unknown): string =>
  explain(error, 'Nothing has been changed or lost.');
