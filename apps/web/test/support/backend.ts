import { once } from 'node:events';
import { createServer } from 'node:http';
import { migrateDatabase } from '@nightpin/api/db/migrate';
import { insertMember } from '@nightpin/api/test/support/accountFactories';
import { SMALL_JPEG } from '@nightpin/api/test/support/contentFactories';
import { createDeployment } from '@nightpin/api/test/support/deployment/deployment';
import { callApi } from '@nightpin/api/test/support/deployment/httpClient';
import { expect } from '@playwright/test';
import { insertCatalogue } from './catalogue';

/** Starts the production server on its own database, with the test catalogue and a mail inbox. */
export async function startBackend() {
  const deployment = await createDeployment();
  const { db, inbox, dataDirectory } = deployment;
  const photoServer = createServer((_request, response) => response.end(SMALL_JPEG));
  await once(photoServer.listen(0, '127.0.0.1'), 'listening');
  const photoHost = `127.0.0.1:${photoServer.address().port}`;

  await migrateDatabase(db);
  await insertCatalogue(db, `http://${photoHost}`);
  const server = await deployment.startServer({
    WEB_APP_DIR: process.env.WEB_APP_DIR,
    PHOTO_HOSTS: photoHost,
  });

  /** Returns an API client of a new account. `call` fails the test unless the request succeeds. */
  async function createMember(displayName, role = 'member') {
    const { id, email, token } = await insertMember(db, { displayName, role });
    async function call(method, path, body?) {
      const { status, data } = await callApi(server, `${method} ${path}`, { token, body });
      expect(status, `${method} ${path}: ${data.message}`).toBeLessThan(300);
      return data;
    }
    return { id, email, token, call };
  }

  /** Deleting an account also deletes its content. */
  async function deleteAccounts() {
    await db.deleteFrom('users').execute();
    await db.deleteFrom('quotaUsages').execute();
  }

  async function close() {
    await deployment.close();
    photoServer.close();
  }

  return { url: server.url, db, inbox, dataDirectory, createMember, deleteAccounts, close };
}
