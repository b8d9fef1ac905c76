import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase, ensureDatabase } from '@nightpin/dev/postgres';
import pg from 'pg';
import { buildServer } from '../../../scripts/buildServer';
import { connectDatabase } from '../../../src/db/database';
import { callApi } from './httpClient';
import { spawnServerProcess } from './serverProcess';
import { startSmtpInbox } from './smtpInbox';
import { startTcpProxy } from './tcpProxy';

const WORKSPACE_DIRECTORY = join(import.meta.dirname, '../../..');

async function startDatabaseProxy(databaseUrl) {
  const { host, port, user, password, database } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startTcpProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const credentials = [user, password ?? ''].map(encodeURIComponent).join(':');
  return { ...proxy, url: `postgres://${credentials}@127.0.0.1:${proxy.port}/${database}` };
}

/**
 * Prepares the production bundle, an empty database, a data directory and a mail server.
 * Its processes reach the database and the mail server through proxies that can inject faults.
 */
export async function createDeployment() {
  // Beside `dist`, because the bundle finds `config` and `node_modules` relative to itself.
  const buildDirectory = await mkdtemp(join(WORKSPACE_DIRECTORY, 'dist-test-'));
  await buildServer(buildDirectory);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'nightpin-test-'));
  const databaseName = `nightpin_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(databaseName);
  const { db } = await connectDatabase(databaseUrl);
  const databaseProxy = await startDatabaseProxy(databaseUrl);
  const inbox = await startSmtpInbox();
  const mailProxy = await startTcpProxy({ host: '127.0.0.1', port: inbox.port });
  const serverProcesses = [];

  function spawnServer(variables = {}) {
    const serverProcess = spawnServerProcess(join(buildDirectory, 'server.js'), {
      NODE_ENV: 'test',
      DATABASE_URL: databaseProxy.url,
      DATABASE_POOL_SIZE: '4',
      PUBLIC_URL: 'http://nightpin.test',
      DATA_DIR: dataDirectory,
      WEB_APP_DIR: join(WORKSPACE_DIRECTORY, 'test/fixtures/webApp'),
      SMTP_URL: `smtp://127.0.0.1:${mailProxy.port}`,
      MAIL_FROM: 'hello@nightpin.test',
      ...variables,
    });
    serverProcesses.push(serverProcess);
    return serverProcess;
  }

  async function startServer(variables = {}) {
    const serverProcess = spawnServer(variables);
    return { ...serverProcess, url: await serverProcess.waitForUrl() };
  }

  /** Signs a new member in, and returns the token. */
  async function signIn(server) {
    const email = `${randomUUID()}@example.com`;
    await callApi(server, 'POST /auth/code', { body: { email } });
    const body = { email, code: inbox.getCode(email) };
    return (await callApi(server, 'POST /auth/session', { body })).data.token;
  }

  async function close() {
    for (const serverProcess of serverProcesses) {
      serverProcess.sendSignal('SIGKILL');
      await serverProcess.waitForExit();
    }
    for (const listener of [databaseProxy, mailProxy, inbox]) listener.close();
    await db.destroy();
    await dropDatabase(databaseName);
    for (const directory of [buildDirectory, dataDirectory]) {
      await rm(directory, { recursive: true });
    }
  }

  return {
    db,
    dataDirectory,
    databaseProxy,
    mailProxy,
    inbox,
    spawnServer,
    startServer,
    signIn,
    close,
  };
}
