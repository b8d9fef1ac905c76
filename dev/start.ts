import { runMain } from '@nightpin/api/operatorError';
import { OUTBOX_PATH } from './outbox/outbox.routes';
import { DEV_DATA_DIRECTORY, DEV_DATABASE_NAME } from './server/devVariables';
import { startDevApi } from './server/startDevApi';
import { startWebServer } from './server/startWebServer';
import { SAMPLE_MEMBER, SAMPLE_MODERATOR } from './world/community/members';

const API_PORT = 4000;
const WEB_PORT = 3000;

const READY_MESSAGE = `
Nightpin is running.

  Web app        http://localhost:${WEB_PORT}
  API reference  http://localhost:${API_PORT}/docs
  Outbox         http://localhost:${WEB_PORT}${OUTBOX_PATH}

Sign in as ${SAMPLE_MEMBER.address} or ${SAMPLE_MODERATOR.address}.
The code appears here and in the outbox.
`;

await runMain(async () => {
  console.log('Starting Nightpin. The first start also builds the sample world.');
  const api = await startDevApi({
    databaseName: DEV_DATABASE_NAME,
    dataDirectory: DEV_DATA_DIRECTORY,
    port: API_PORT,
    // All interfaces by default, so that a phone on the same network can connect.
    variables: { HOST: process.env.HOST ?? '0.0.0.0' },
    world: { onProgress: message => console.log(`  ${message}`) },
  });
  api.outbox.subscribe(({ to, code }) => console.log(`Sign-in code for ${to}: ${code}`));
  await startWebServer(api, WEB_PORT);
  console.log(READY_MESSAGE);
});
