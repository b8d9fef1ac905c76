import { MAX_SUGGESTIONS } from '@nightpin/api/services/listSizes';
import type { CallContext, Handlers } from '../call.types';
import { listSearchables, type Searchable, toSuggestion } from '../queries/destinations';

function splitIntoWords(text: string): string[] {
  const withoutAccents = text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
  return withoutAccents.toLowerCase().match(/[^\s,.&’'-]+/g) ?? [];
}

/** The first word must begin a word of the name; the others may also begin a word of the context. */
function matchesWords({ name, context }: Searchable, queryWords: string[]): boolean {
  return queryWords.every((queryWord, index) =>
    splitIntoWords(index === 0 ? name : `${name} ${context}`).some(word =>
      word.startsWith(queryWord),
    ),
  );
}

/** Matches prefixes only: the server's typo correction and foreign names need PostgreSQL. */
export function createSearchHandlers({ store }: CallContext): Handlers<'listSuggestions'> {
  return {
    listSuggestions({ query, kind }) {
      const queryWords = splitIntoWords(query);
      if (queryWords.length === 0) return [];
      return listSearchables(store)
        .filter(
          target =>
            (kind === undefined || target.kind === kind) && matchesWords(target, queryWords),
        )
        .slice(0, MAX_SUGGESTIONS)
        .map(target => toSuggestion(store, target));
    },
  };
}
