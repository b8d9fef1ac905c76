/** Allowed lengths of user-written text, in code points after `normalizeText`. */
export const TEXT_LIMITS = {
  reviewTitle: { min: 0, max: 80 },
  reviewBody: { min: 20, max: 2000 },
  commentBody: { min: 1, max: 500 },
  caption: { min: 0, max: 140 },
  displayName: { min: 1, max: 40 },
  reportReason: { min: 1, max: 500 },
} as const;

export type TextField = keyof typeof TEXT_LIMITS;

interface TextLengthViolation {
  kind: 'tooShort' | 'tooLong';
  limit: number;
}

/** Returns the form that is counted and stored. PostgreSQL cannot store U+0000. */
export function normalizeText(text: string): string {
  return text.replaceAll('\0', '').replace(/\r\n?/g, '\n').trim();
}

export function countCharacters(text: string): number {
  return Array.from(normalizeText(text)).length;
}

export function checkTextLength(field: TextField, text: string): TextLengthViolation | null {
  const { min, max } = TEXT_LIMITS[field];
  const length = countCharacters(text);
  if (length < min) return { kind: 'tooShort', limit: min };
  if (length > max) return { kind: 'tooLong', limit: max };
  return null;
}
