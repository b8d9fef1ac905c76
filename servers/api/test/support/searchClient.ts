import { expect } from 'vitest';

export async function listSuggestions(server, q, parameters = {}) {
  const response = await server.app.inject({ url: '/search', query: { q, ...parameters } });
  expect(response.statusCode).toBe(200);
  return response.json().items;
}

export async function getTopSuggestion(server, q, parameters = {}) {
  const [suggestion] = await listSuggestions(server, q, parameters);
  return suggestion;
}

export function formatSuggestion({ name, context }) {
  return context ? `${name}, ${context}` : name;
}
