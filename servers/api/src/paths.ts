import { fileURLToPath } from 'node:url';

// This module and the production bundle (`dist/server.js`) are at the same depth below the root.
const ROOT_URL = new URL('../../../', import.meta.url);

export const CONFIG_DIRECTORY = fileURLToPath(new URL('config', ROOT_URL));
export const WEB_APP_DIRECTORY = fileURLToPath(new URL('apps/web/dist', ROOT_URL));
