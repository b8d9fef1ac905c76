import type pg from 'pg';
import { listDestinationsByAnyPrefix } from '../../db/repositories/search/destinations.repository';
import { getWordFrequencies } from '../../db/repositories/search/vocabulary.repository';
import { listSingleEdits } from './edits';
import { matchQuery, type Query } from './matching';
import { type Candidate, scoreDestination } from './ranking';

const MIN_CORRECTED_LENGTH = 4;
const MAX_CORRECTED_LENGTH = 30;
const MAX_WORD_CORRECTIONS = 3;
const TYPO_PENALTY = 2.5;

function listCorrections(text: string): string[] {
  return text.length > MAX_CORRECTED_LENGTH ? [] : listSingleEdits(text);
}

/** "barcelna", "newyork". */
async function matchMisspeltDestination(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  const matches = await listDestinationsByAnyPrefix(pool, listCorrections(query.text), query.kind);
  return matches.map(scoreDestination);
}

function replaceWord(query: Query, index: number, word: string): Query {
  const words = query.words.with(index, word);
  const completions = index === words.length - 1 ? [word] : query.completions;
  return { ...query, text: words.join(' '), words, completions };
}

/** The index of the rarest word. A last word that can be completed is suspected only after unknown ones. */
async function findSuspectWordIndex(pool: pg.Pool, { words, completions }: Query): Promise<number> {
  const knownFrequencies = await getWordFrequencies(pool, words);
  const frequencies = words.map((word, index) => {
    const completionCount = index === words.length - 1 ? completions.length - 1 : 0;
    return (knownFrequencies.get(word) ?? 0) + completionCount;
  });
  return frequencies.indexOf(Math.min(...frequencies));
}

/** "hiltn paris", "toledo, spian". */
async function matchMisspeltWord(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  const index = await findSuspectWordIndex(pool, query);
  const corrections = await getWordFrequencies(pool, listCorrections(query.words[index] ?? ''));
  for (const word of [...corrections.keys()].slice(0, MAX_WORD_CORRECTIONS)) {
    const candidates = await matchQuery(pool, replaceWord(query, index, word));
    if (candidates.length > 0) return candidates;
  }
  return [];
}

/** Finds what the query matches once one typing mistake is corrected. */
export async function matchWithTypo(pool: pg.Pool, query: Query): Promise<Candidate[]> {
  if (query.text.length < MIN_CORRECTED_LENGTH) return [];
  const candidates = await Promise.all([
    matchMisspeltDestination(pool, query),
    matchMisspeltWord(pool, query),
  ]);
  return candidates.flat().map(({ target, score }) => ({ target, score: score - TYPO_PENALTY }));
}
