import { expect, vi } from 'vitest';
import { findDirectMatches } from '../../src/db/repositories/search/directMatches.repository';
import { createMatchCache } from '../../src/services/search/matchCache';

function summarizeMatches({ words, destinations, hotels, places }) {
  const rows = [...destinations, ...hotels, ...places].map(
    ({ kind, id, isComplete, isAlternate }) => [kind, id, isComplete, isAlternate].join(),
  );
  return { words, rows: rows.sort() };
}

/** Types `texts` key by key. The cache must agree with PostgreSQL, and save some of the lookups. */
export async function expectExactNarrowing({ pool }, texts) {
  const query = vi.fn(statement => pool.query(statement));
  const cache = createMatchCache({ query });
  const keystrokes = new Set(
    texts.flatMap(text => [...text].map((_, index) => text.slice(0, index + 1).trim())),
  );
  for (const text of keystrokes) {
    const expected = summarizeMatches(await findDirectMatches(pool, text));
    expect(summarizeMatches(await cache.findMatches(0, text)), text).toEqual(expected);
  }
  expect(query.mock.calls.length).toBeLessThan(keystrokes.size);
}
