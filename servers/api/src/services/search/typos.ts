import type pg from 'pg';
import { listDestinationsByAnyPrefix } from '../../db/repositories/search/destinations.repository';
import { getWordFrequencies } from '../../db/repositories/search/vocabulary.repository';
import { listSingleEdits } from './edits';
import { matchText } from './matching';
import { applyTypoPenalty, scoreDestination } from './ranking';
import type { Candidate, Query } from './search.types';

const MIN_CORRECTED_LENGTH = 4;
const MAX_DESTINATION_NAME_LENGTH = 30;
const MAX_TRIED_CORRECTIONS = 3;

/** "barcelna", "newyork". */
async function matchMisspeltDestination(
  pool: pg.Pool,
  { words, kind }: Query,
): Promise<Candidate[]> {
  const text = words.join(' ');
  if (text.length > MAX_DESTINATION_NAME_LENGTH) return [];
  return (await listDestinationsByAnyPrefix(pool, listSingleEdits(text), kind)).map(
    scoreDestination,
  );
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
  const edits = listSingleEdits(phrase.join(' '))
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
    const { candidates } = await matchText(pool, text, query);
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Finds what the query matches once one typing mistake is corrected. */
export async function matchWithTypo(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  if (query.words.join(' ').length < MIN_CORRECTED_LENGTH) return [];
  const candidates = await Promise.all([
    matchMisspeltDestination(pool, query),
    matchMisspeltWord(pool, query),
  ]);
  return candidates.flat().map(applyTypoPenalty);
}
