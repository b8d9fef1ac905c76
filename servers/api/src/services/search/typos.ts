import type pg from 'pg';
import { listDestinationsByAnyPrefix } from '../../db/repositories/search/destinations.repository';
import { findDirectMatches } from '../../db/repositories/search/directMatches.repository';
import { listVenuesByAnyPrefix } from '../../db/repositories/search/venues.repository';
import { getWordFrequencies } from '../../db/repositories/search/vocabulary.repository';
import { listSingleEdits } from './edits';
import { extendMatches } from './matching';
import { scoreCorrectedDestination, scoreVenue } from './ranking';
import type { Candidate, Query } from './search.types';

const MIN_CORRECTED_LENGTH = 4;
/** A longer text has too many edits to look up. */
const MAX_EDITED_LENGTH = 40;
const MAX_TRIED_CORRECTIONS = 5;
/** A postcode is not a misspelling of another number. */
const NUMBER = /^[\d ]+$/;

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
  const edits = listSingleEdits(text)
    .map(edit => edit.split(' '))
    .filter(editedWords => editedWords.every(word => word !== words[index]));
  const frequencies = await getWordFrequencies(pool, [...new Set(edits.flat())]);
  return edits
    .map(editedWords => {
      const newWords = editedWords.filter(word => !phrase.includes(word));
      return {
        editedWords,
        frequency: Math.min(...newWords.map(word => frequencies.get(word) ?? 0)),
      };
    })
    .filter(({ frequency }) => frequency > 0)
    .sort((a, b) => b.frequency - a.frequency)
    .map(({ editedWords }) => words.toSpliced(start, phrase.length, ...editedWords).join(' '));
}

/** "hiltn paris", "toledo, spian". */
async function matchMisspeltWord(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  const corrections = await listCorrections(pool, query.words);
  for (const text of corrections.slice(0, MAX_TRIED_CORRECTIONS)) {
    const matches = await findDirectMatches(pool, text, query.kind);
    const candidates = await extendMatches(pool, matches, query);
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Finds what the query matches once one typing mistake is corrected. */
export async function matchWithTypo(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  const { words, kind } = query;
  const text = words.join(' ');
  if (text.length < MIN_CORRECTED_LENGTH || NUMBER.test(text)) return [];
  if (text.length > MAX_EDITED_LENGTH) return matchMisspeltWord(pool, query);
  const edits = listSingleEdits(text);
  const [destinations, venues] = await Promise.all([
    listDestinationsByAnyPrefix(pool, edits, kind),
    listVenuesByAnyPrefix(pool, edits, kind),
  ]);
  const isVenueName = venues.length > 0 && words.length > 2;
  return [
    ...destinations.map(scoreCorrectedDestination),
    ...venues.map(venue => scoreVenue(venue, words)),
    ...(isVenueName ? [] : await matchMisspeltWord(pool, query)),
  ];
}
