import swagger, { type SwaggerTransform } from '@fastify/swagger';
import swaggerUi from '@fastify/swagger-ui';
import { ERROR_STATUSES } from '@nightpin/core';
import { ErrorReplySchema, PhotoFieldsSchema } from '@nightpin/core/schemas';
import Type from 'typebox';
import packageJson from '../../package.json';
import type { App } from '../routes/routes.types';

const ERROR_CODES = Object.entries(ERROR_STATUSES).map(([code, status]) => `\`${code}\` ${status}`);
const ErrorResponseSchema = {
  ...ErrorReplySchema,
  description: `An error; \`message\` is fit to show. Codes: ${ERROR_CODES.join(', ')}.`,
};
const FileSchema = Type.String({ format: 'binary' });

/** Adds what a route's own schema omits: the token, the error reply and multipart bodies. */
const completeRouteSchema: SwaggerTransform = ({ schema = {}, url, route }) => {
  const completedSchema = {
    ...schema,
    response: { ...(schema.response as object), default: ErrorResponseSchema },
  };
  if (route.config?.access) completedSchema.security = [{ bearerToken: [] }];
  if (schema.consumes?.includes('multipart/form-data')) {
    const textParts = url === '/photos' ? PhotoFieldsSchema.properties : {};
    completedSchema.body = Type.Object({ ...textParts, file: FileSchema });
  }
  return { schema: completedSchema, url };
};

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
