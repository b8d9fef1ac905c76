import { expect, vi } from 'vitest';
import { createLookups } from '../../src/services/search/lookups';

const NARROWING_LOOKUPS = ['findDestinations', 'findHotels', 'findPlaces', 'findHotelsInCity'];

function summarizeMatches({ words, rows }) {
  const summaries = rows.map(({ kind, id, isComplete, isAlternate }) =>
    [kind, id, isComplete, isAlternate].join(),
  );
  return { words, rows: summaries.sort() };
}

/** Types `texts` key by key. Each cache must agree with PostgreSQL, and save some of the queries. */
export async function expectExactNarrowing({ pool }, texts) {
  const keystrokes = new Set(
    texts.flatMap(text => [...text].map((_, index) => text.slice(0, index + 1).trim())),
  );
  for (const name of NARROWING_LOOKUPS) {
    const query = vi.fn(statement => pool.query(statement));
    const findMatches = createLookups({ query })[name];
    for (const text of keystrokes) {
      const expected = summarizeMatches(await createLookups(pool)[name](text));
      // A new lookup skips "S" as too short and has no words, while the cache may hold those of "Ş".
      if (expected.words.length === 0) expected.words = expect.any(Array);
      expect(summarizeMatches(await findMatches(text)), `${name}: ${text}`).toEqual(expected);
    }
    expect(query.mock.calls.length).toBeLessThan(keystrokes.size);
  }
}
