import type pg from 'pg';
import { findAdjacentNames } from '../../db/repositories/search/adjacentNames.repository';
import {
  type DestinationMatch,
  listDestinationsByAnyPrefix,
} from '../../db/repositories/search/destinations.repository';
import { listVenuesByAnyPrefix, type Venue } from '../../db/repositories/search/venues.repository';
import { getWordFrequencies } from '../../db/repositories/search/vocabulary.repository';
import { listSingleEdits } from './edits';
import type { Lookups } from './lookups';
import { matchText } from './matching';
import { isStrongMatch, scoreCorrectedDestination, scoreVenue } from './ranking';
import type { Candidate, Query } from './search.types';

const MIN_CORRECTED_LENGTH = 4;
/** A longer text has too many edits to look up. */
const MAX_EDITED_LENGTH = 40;
const MAX_TRIED_CORRECTIONS = 5;
/** A postcode is not a misspelling of another number. */
const NUMBER = /^[\d ]+$/;

/** The first index at which an edit changes the word: a transposition with the space before it. */
function getFirstEditIndex(words: string[], wordIndex: number): number {
  return wordIndex > 0 ? words.slice(0, wordIndex).join(' ').length - 1 : 0;
}

/** An edit at a later index would keep a prefix of `text` that begins no name. */
function getLastEditIndex(text: string, adjacentNames: string[]): number {
  let index = text.length;
  while (index > 0 && !adjacentNames.some(name => name.startsWith(text.slice(0, index)))) index--;
  return index;
}

async function findRarestWordIndex(pool: pg.Pool, words: string[]): Promise<number> {
  const knownFrequencies = await getWordFrequencies(pool, words);
  const frequencies = words.map(word => knownFrequencies.get(word) ?? 0);
  return frequencies.indexOf(Math.min(...frequencies));
}

/** The texts in which one edit turns the rarest word into known words, likeliest first. */
async function listCorrections(pool: pg.Pool, words: string[]): Promise<string[]> {
  const index = await findRarestWordIndex(pool, words);
  // The neighbours are edited too, because the mistake may be a misplaced space.
  const start = Math.max(0, index - 1);
  const phrase = words.slice(start, index + 2);
  const text = phrase.join(' ');
  if (text.length > MAX_EDITED_LENGTH) return [];
  const wordEnd = words.slice(start, index + 1).join(' ').length;
  const edits = listSingleEdits(text, getFirstEditIndex(phrase, index - start), wordEnd)
    .map(edit => edit.split(' '))
    .filter(editedWords => editedWords.every(word => word !== words[index]));
  const distinctWords = new Set<string>();
  for (const editedWords of edits) editedWords.forEach(word => distinctWords.add(word));
  const frequencies = await getWordFrequencies(pool, [...distinctWords]);
  return edits
    .filter(editedWords =>
      editedWords.every(word => phrase.includes(word) || frequencies.has(word)),
    )
    .map(editedWords => {
      const newWords = editedWords.filter(word => !phrase.includes(word));
      return {
        editedWords,
        frequency: Math.min(...newWords.map(word => frequencies.get(word) ?? 0)),
      };
    })
    .sort((a, b) => b.frequency - a.frequency)
    .map(({ editedWords }) => words.toSpliced(start, phrase.length, ...editedWords).join(' '));
}

/** "hiltn paris", "toledo, spian". */
async function matchMisspeltWord(lookups: Lookups, query: Query): Promise<Candidate[]> {
  const corrections = await listCorrections(lookups.pool, query.words);
  for (const text of corrections.slice(0, MAX_TRIED_CORRECTIONS)) {
    const { candidates } = await matchText(lookups, text, query);
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Finds the names that begin with an edit of the whole query. */
async function findMisspeltNames(
  lookups: Lookups,
  { words, kind }: Query,
): Promise<[DestinationMatch[], Venue[]]> {
  const { pool } = lookups;
  const text = words.join(' ');
  const { destinations, venues } = await findAdjacentNames(pool, text);
  const unknownWords = await lookups.listUnknownWords(words);
  const unknownWordIndex = words.findLastIndex(word => unknownWords.includes(word));
  const destinationEdits = listSingleEdits(text, 0, getLastEditIndex(text, destinations));
  const venueEdits = listSingleEdits(
    text,
    getFirstEditIndex(words, unknownWordIndex),
    getLastEditIndex(text, venues),
  );
  return Promise.all([
    listDestinationsByAnyPrefix(pool, destinationEdits, kind),
    listVenuesByAnyPrefix(pool, venueEdits, kind),
  ]);
}

/** No venue outranks a strong destination whose own name was typed in full. */
function isDecisiveMatch(match: DestinationMatch): boolean {
  return match.isComplete && !match.isAlternate && isStrongMatch(scoreCorrectedDestination(match));
}

/** Finds what the query matches once one typing mistake is corrected. */
export async function matchWithTypo(lookups: Lookups, query: Query): Promise<Candidate[]> {
  const { words } = query;
  const text = words.join(' ');
  if (text.length < MIN_CORRECTED_LENGTH || NUMBER.test(text)) return [];
  if (text.length > MAX_EDITED_LENGTH) return matchMisspeltWord(lookups, query);
  const [destinations, venues] = await findMisspeltNames(lookups, query);
  const isVenueName = venues.length > 0 && words.length > 2;
  const isResolved = isVenueName || destinations.some(isDecisiveMatch);
  return [
    ...destinations.map(scoreCorrectedDestination),
    ...venues.map(venue => scoreVenue(venue, words)),
    ...(isResolved ? [] : await matchMisspeltWord(lookups, query)),
  ];
}
