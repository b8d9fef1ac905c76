import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { ERROR_STATUSES } from '@nightpin/core';
import { ErrorReplySchema } from '@nightpin/core/schemas';
import type { TObject } from 'typebox';
import packageJson from '../../package.json' with { type: 'json' };
import { listRequiredParameters } from '../routes/queryParameters';
import type { App } from '../routes/routes.types';

const ERROR_CODES = Object.entries(ERROR_STATUSES).map(([code, status]) => `\`${code}\` ${status}`);
const DocumentedErrorReplySchema = {
  ...ErrorReplySchema,
  description: `An error; \`message\` is fit to show. Codes: ${ERROR_CODES.join(', ')}.`,
};

function markDefaultsOptional(query: TObject): object {
  return { ...query, required: listRequiredParameters(query) };
}

/** Adds what a route's own schema omits: the token and the error reply. */
const completeRouteSchema: SwaggerTransform = ({ schema = {}, url, route }) => ({
  url,
  schema: {
    ...schema,
    querystring: schema.querystring && markDefaultsOptional(schema.querystring as TObject),
    security: route.config?.access ? [{ bearerToken: [] }] : undefined,
    response: { ...(schema.response as object), default: DocumentedErrorReplySchema },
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
