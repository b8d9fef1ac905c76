import { ApiError } from '@nightpin/core';
import { Ajv } from 'ajv';
import type { FastifyRequest } from 'fastify';
import type { TObject } from 'typebox';
import { MAX_URL_LENGTH } from '../limits';
import { listRequiredParameters } from '../routes/queryParameters';
import type { App } from '../routes/routes.types';

/** PostgreSQL's `text` can hold neither NUL nor an unpaired surrogate. */
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

// Iterative, because a deeply nested body would overflow the call stack.
function containsUnstorableText(root: unknown): boolean {
  const pendingValues = [root];
  while (pendingValues.length > 0) {
    const value = pendingValues.pop();
    if (typeof value === 'string' && UNSTORABLE_CHARACTER.test(value)) return true;
    if (typeof value === 'object' && value !== null) pendingValues.push(...Object.values(value));
  }
  return false;
}

async function rejectUnstorableText({ params, query, body }: FastifyRequest): Promise<void> {
  if (containsUnstorableText([params, query, body])) {
    throw new ApiError('invalid_input', 'The text contains a character that is not allowed.');
  }
}

async function rejectLongUrl({ url }: FastifyRequest): Promise<void> {
  if (url.length > MAX_URL_LENGTH) throw new ApiError('too_large', 'The address is too long.');
}

/** A client that fills in a URL template sends `cursor=` for a parameter that it has no value for. */
async function dropEmptyOptionalParameters(request: FastifyRequest): Promise<void> {
  const entries = Object.entries(request.query as object);
  const schema = request.routeOptions.schema?.querystring as TObject | undefined;
  if (schema === undefined) return;
  request.query = Object.fromEntries(
    entries.filter(
      ([name, value]) => value !== '' || listRequiredParameters(schema).includes(name),
    ),
  );
}

export function registerValidation(app: App): void {
  const options = { useDefaults: true, removeAdditional: true, allowUnionTypes: true };
  // A URL carries only text, but JSON has types: `"rating": true` must not become 1.
  const urlValidator = new Ajv({ ...options, coerceTypes: true });
  const bodyValidator = new Ajv(options);
  app.setValidatorCompiler(({ schema, httpPart }) =>
    (httpPart === 'body' ? bodyValidator : urlValidator).compile(schema),
  );

  app.addHook('onRequest', rejectLongUrl);
  app.addHook('preValidation', rejectUnstorableText);
  app.addHook('preValidation', dropEmptyOptionalParameters);
}
