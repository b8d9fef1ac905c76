import { fileURLToPath } from 'node:url';

export const DEV_DATABASE_NAME = 'nightpin_dev';
export const DEV_DATA_DIRECTORY = fileURLToPath(new URL('../.data', import.meta.url));

/** Settings that a developer may set in the shell. Any other could point at production's services. */
const INHERITED_VARIABLES = ['LOG_LEVEL', 'PHOTO_HOSTS', 'BASEMAP_FILE', 'ROUTER_URL'];

export function createDevVariables(databaseUrl: string, dataDirectory: string): NodeJS.ProcessEnv {
  const inherited = Object.entries(process.env).filter(([name]) =>
    INHERITED_VARIABLES.includes(name),
  );
  return {
    NODE_ENV: 'development',
    DATABASE_URL: databaseUrl,
    DATA_DIR: dataDirectory,
    // Required, but never contacted: the outbox replaces the mail sender.
    SMTP_URL: 'smtp://mail.nightpin.example',
    MAIL_FROM: 'hello@nightpin.example',
    SMS_COUNTRIES: 'AU,CA,DE,ES,FR,GB,IT,JP,US',
    // Behind the Vite proxy, all browser tabs count as one client.
    RATE_LIMIT_PER_MINUTE: '100000',
    ...Object.fromEntries(inherited),
  };
}
