import { type Interest, INTERESTS, PLACE_KINDS, type PlaceKind } from '@nightpin/core';
import { removeDuplicates, splitKeywords } from './lists';
import { foldName, parseText } from './text';
import type { FilledCell } from './value.types';
import { InvalidValueError } from './valueErrors';

// Excel writes booleans in the language of its user.
const TRUE_WORDS = /^(true|t|yes|y|1(\.0)?|vrai|oui|wahr|ja|verdadero|sí|si)\.?$/i;
const FALSE_WORDS = /^(false|f|no|n|0(\.0)?|faux|non|falsch|nein|falso)\.?$/i;

export function parseBoolean(cell: FilledCell): boolean {
  const text = parseText(cell);
  if (TRUE_WORDS.test(text)) return true;
  if (FALSE_WORDS.test(text)) return false;
  throw new InvalidValueError('is not true or false');
}

function matchKeyword<Keyword extends string>(text: string, keywords: readonly Keyword[]): Keyword {
  const foldedText = foldName(text);
  const keyword = keywords.find(candidate => candidate === foldedText);
  if (!keyword) throw new InvalidValueError(`is not among ${keywords.join(', ')}`);
  return keyword;
}

export function parsePlaceKind(cell: FilledCell): PlaceKind {
  return matchKeyword(parseText(cell), PLACE_KINDS);
}

export function parseInterests(cell: FilledCell): Interest[] {
  return removeDuplicates(splitKeywords(cell).map(name => matchKeyword(name, INTERESTS)));
}
