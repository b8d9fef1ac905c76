import { ApiError, checkTextLength, normalizeText, type TextField } from '@nightpin/core';

const FIELD_LABELS: Record<TextField, string> = {
  reviewTitle: 'The title',
  reviewBody: 'Your review',
  commentBody: 'Your comment',
  caption: 'The caption',
  displayName: 'Your name',
  reportReason: 'The reason',
};

/** Returns the form of `text` to store, or refuses a length outside the limits of `field`. */
export function parseUserText(field: TextField, text: string): string {
  const violation = checkTextLength(field, text);
  if (violation === null) return normalizeText(text);

  const label = FIELD_LABELS[field];
  if (violation.limit === 1) throw new ApiError('invalid_input', `${label} cannot be empty.`);
  const bound = violation.kind === 'tooShort' ? 'at least' : 'at most';
  const limit = violation.limit.toLocaleString('en');
  throw new ApiError('invalid_input', `${label} must have ${bound} ${limit} characters.`);
}
