import type pg from 'pg';
import { prepareLookup, startsWith } from './preparedLookup';

export interface ParsedQuery {
  /** The query in the form in which names are indexed. */
  text: string;
  words: string[];
  /** The last word, and the most frequent words of hotel and place names that begin with it. */
  completions: string[];
}

const MAX_COMPLETIONS = 12;
const MAX_SCANNED_WORDS = 300;

const selectParsedQuery = prepareLookup<Omit<ParsedQuery, 'words'>>(
  'parse_query',
  `select text, last_word || array(
    select word from (
      select word, frequency, catalogue_table from search_words
      where ${startsWith('word', 'last_word')} order by word limit ${MAX_SCANNED_WORDS}
    ) words
    where catalogue_table <> 'cities' and word <> last_word
    order by frequency desc limit ${MAX_COMPLETIONS}
  ) as completions
  from normalize_search_text((select $1::text)) text, split_part(text, ' ', -1) last_word`,
);

const selectFrequencies = prepareLookup<{ word: string; frequency: number }>(
  'word_frequencies',
  `select word, sum(frequency)::integer as frequency from search_words
  where word = any((select $1::text[])::text[])
  group by word order by frequency desc, word`,
);

export async function parseQuery(pool: pg.Pool, query: string): Promise<ParsedQuery | null> {
  const [parsed] = await selectParsedQuery(pool, [query]);
  return parsed?.text ? { ...parsed, words: parsed.text.split(' ') } : null;
}

/** The frequency of each of `words` that occurs in a name, most frequent first. */
export async function getWordFrequencies(
  pool: pg.Pool,
  words: string[],
): Promise<Map<string, number>> {
  const rows = await selectFrequencies(pool, [words]);
  return new Map(rows.map(({ word, frequency }) => [word, frequency]));
}
