import type { Settings } from './config/settings';
import { OperatorError } from './operatorError';
import type { App } from './routes/routes.types';

/** Resolves to the server's URL. */
export async function startListening(app: App, { HOST, PORT }: Settings): Promise<string> {
  await app.ready();
  try {
    return await app.listen({ host: HOST, port: PORT });
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new OperatorError(`Cannot listen on HOST ${HOST} and PORT ${PORT} (${code}).`);
  }
}
