import { importStreetNetwork } from '@nightpin/api/test/support/streetNetwork';
import { expect, test as base } from '@playwright/test';
import { startBackend } from './backend';
import { PARIS, USER_POSITION } from './catalogue';

export { expect };

/** Stores what a sign-in leaves on the device. */
async function storeSession(context, origin, account) {
  const session = { version: 1, value: { user: await account.call('GET', '/me') } };
  const localStorage = [
    { name: 'nightpin/token', value: account.token },
    { name: 'nightpin/session', value: JSON.stringify(session) },
  ];
  await context.setStorageState({ cookies: [], origins: [{ origin, localStorage }] });
}

function createAccountFixture(displayName, role) {
  return async ({ backend, context }, use) => {
    const account = await backend.createMember(displayName, role);
    await storeSession(context, backend.url, account);
    await use(account);
  };
}

export const test = base.extend({
  workerBackend: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const backend = await startBackend();
      await use(backend);
      await backend.close();
    },
    { scope: 'worker' },
  ],

  /** Roads around the centre of Paris, on the real routing engine. */
  streetNetwork: [
    async ({ workerBackend }, use) =>
      use(await importStreetNetwork(workerBackend.dataDirectory, PARIS)),
    { scope: 'worker', auto: true },
  ],

  /** The worker's server, without accounts or community content. */
  async backend({ workerBackend }, use) {
    await workerBackend.deleteAccounts();
    await use(workerBackend);
  },

  baseURL: ({ backend }, use) => use(backend.url),
  geolocation: { latitude: USER_POSITION.lat, longitude: USER_POSITION.lng },

  /** Requesting one of these two signs the browser in. */
  member: createAccountFixture('Mia', 'member'),
  moderator: createAccountFixture('Morgan', 'moderator'),

  /** Fails the test on a request to another host, and on each console error or warning that it did not allow. */
  allowConsoleMessage: [
    async ({ context, baseURL }, use) => {
      const allowedPatterns = [/Service Worker registration blocked by Playwright/];
      const messages = [];
      const foreignUrls = [];
      context.on('console', message => {
        if (['error', 'warning'].includes(message.type())) {
          messages.push(`${message.text()} (${message.location().url})`);
        }
      });
      context.on('weberror', webError => messages.push(webError.error().stack));
      context.on('request', request => {
        const { protocol, origin, href } = new URL(request.url());
        if (protocol !== 'data:' && origin !== baseURL) foreignUrls.push(href);
      });

      await use(pattern => allowedPatterns.push(pattern));

      const isAllowed = message => allowedPatterns.some(pattern => pattern.test(message));
      expect(
        messages.filter(message => !isAllowed(message)),
        'console messages',
      ).toEqual([]);
      expect(foreignUrls, 'requests to other hosts').toEqual([]);
    },
    { auto: true },
  ],
});
