import sharp from 'sharp';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createFakeBackend } from '../../fake/fakeBackend';
import { CONTRACT_WORLD, START_TIME } from './contractWorld';
import { startRealBackend } from './realBackend';
import { recordCalls } from './transcript';

const image = sharp({ create: { width: 1200, height: 800, channels: 3, background: 'teal' } });
export const JPEG_FILE = new Blob([await image.jpeg().toBuffer()], { type: 'image/jpeg' });

export function expectRefusal(call, code) {
  return expect(call).rejects.toMatchObject({ name: 'ApiError', code });
}

export function listIds(records) {
  return records.map(record => record.id);
}

/**
 * Starts the real server for this test file. The returned function defines a test that runs
 * `scenario` on the server and on the fake, and then requires that both gave the same replies.
 */
export function setUpContractTests() {
  let now = START_TIME;
  let realBackend;
  beforeAll(async () => {
    realBackend = await startRealBackend(CONTRACT_WORLD, () => now);
  });
  afterAll(() => realBackend.close());

  async function runScenario(scenario, backend) {
    now = START_TIME;
    const transcript = [];
    const createApi = () => recordCalls(backend.createApi(), transcript, backend.refreshIndex);

    async function signIn(memberId) {
      const api = createApi();
      const email = CONTRACT_WORLD.members.find(member => member.id === memberId).address;
      await api.requestCode({ email });
      const { token } = await api.createSession({ email }, backend.outbox.getLatestCode(email));
      api.setToken(token);
      return api;
    }

    function advanceTime(milliseconds) {
      now = new Date(now.getTime() + milliseconds);
    }

    await scenario({ guest: createApi(), outbox: backend.outbox, signIn, advanceTime });
    return transcript;
  }

  return (name, scenario) =>
    test(name, async () => {
      await realBackend.resetCommunity();
      const realTranscript = await runScenario(scenario, realBackend);
      const fakeBackend = createFakeBackend(CONTRACT_WORLD, () => now);
      expect(await runScenario(scenario, fakeBackend)).toEqual(realTranscript);
    });
}
