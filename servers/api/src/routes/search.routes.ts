import { listSuggestionsSchema } from '@nightpin/core/schemas';
import type { SearchService } from '../services/search/search.service';
import { parsePosition } from './queryParameters';
import type { App } from './routes.types';

export function registerSearchRoutes(app: App, search: SearchService): void {
  app.get('/search', { schema: listSuggestionsSchema }, async ({ query: { q, kind, near } }) => {
    const position = near === undefined ? undefined : parsePosition('near', near);
    return { items: await search.listSuggestions({ query: q, kind, near: position }) };
  });
}
