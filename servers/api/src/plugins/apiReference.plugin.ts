import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { ERROR_STATUSES } from '@nightpin/core';
import { ErrorReplySchema } from '@nightpin/core/schemas';
import type { TObject } from 'typebox';
import packageJson from '../../package.json' with { type: 'json' };
import type { App } from '../routes/routes.types';

const ERROR_CODES = Object.entries(ERROR_STATUSES).map(([code, status]) => `\`${code}\` ${status}`);
const ErrorResponseSchema = {
  ...ErrorReplySchema,
  description: `An error; \`message\` is fit to show. Codes: ${ERROR_CODES.join(', ')}.`,
};

/** A parameter with a default is always present for the handler, but a caller may omit it. */
function markDefaultsOptional(query: TObject): object {
  const required = query.required?.filter(name => !('default' in (query.properties[name] ?? {})));
  return { ...query, required };
}

/** Adds what a route's own schema omits: the token and the error reply. */
const completeRouteSchema: SwaggerTransform = ({ schema = {}, url, route }) => ({
  url,
  schema: {
    ...schema,
    querystring: schema.querystring && markDefaultsOptional(schema.querystring as TObject),
    security: route.config?.access ? [{ bearerToken: [] }] : undefined,
    response: { ...(schema.response as object), default: ErrorResponseSchema },
  },
});

/** Serves the reference at `/docs` and its OpenAPI document at `/docs/json`. */
export async function registerApiReference(app: App): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Nightpin API',
        version: packageJson.version,
        description: 'To sign in, call `POST /auth/code`, then `POST /auth/session`.',
      },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: completeRouteSchema,
  });
  await app.register(swaggerUi, {
    routePrefix: '/docs',
    theme: { title: 'Nightpin API' },
    uiConfig: { layout: 'BaseLayout' },
  });
}
