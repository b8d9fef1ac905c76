import type pg from 'pg';
import type { VenueTable } from '../../tables/search.tables';
import { prepareLookup, startsWith } from './lookupSql';

export const MAX_COMPLETIONS = 12;
const MAX_SCANNED_WORDS = 200;

const selectFrequencies = prepareLookup<{ word: string; frequency: number }>(
  'word_frequencies',
  `select word, sum(frequency)::integer as frequency from search_words
  where catalogue_table in ('cities', 'hotels', 'places') and word = any((select $1::text[])::text[])
  group by word`,
);

const selectUnknownWords = prepareLookup<{ prefix: string }>(
  'unknown_words',
  `select prefix from unnest((select $1::text[])) prefix
  where (
    select word from search_words
    where catalogue_table in ('hotels', 'places') and ${startsWith('word', 'prefix')}
    order by catalogue_table, word limit 1
  ) is null`,
);

/** SQL for an array of `prefix` and the most frequent words in `table` that begin with it. */
export function selectCompletions(table: VenueTable, prefix: string): string {
  return `(${prefix} || array(
    select word from (
      select word, frequency from search_words
      where catalogue_table = '${table}' and ${startsWith('word', prefix)}
      order by word limit ${MAX_SCANNED_WORDS}
    ) words
    where word <> ${prefix} order by frequency desc limit ${MAX_COMPLETIONS}
  ))`;
}

/** The frequency of each of `words` that occurs in a name. */
export async function getWordFrequencies(
  pool: pg.Pool,
  words: string[],
): Promise<Map<string, number>> {
  const rows = await selectFrequencies(pool, [words]);
  return new Map(rows.map(({ word, frequency }) => [word, frequency]));
}

/** Those of `words` that begin no word of any venue's name. */
export async function listUnknownWords(pool: pg.Pool, words: string[]): Promise<string[]> {
  const rows = await selectUnknownWords(pool, [words]);
  return rows.map(({ prefix }) => prefix);
}
