import { fileURLToPath } from 'node:url';
import { DEFAULT_FILTER, REQUEST_TIMEOUT_MS } from '@nightpin/core';
import { build } from 'esbuild';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildHotel, buildMember } from '../../fake/factories';
import { createFakeBackend } from '../../fake/fakeBackend';
import { createSampleFakeWorld } from '../../fake/sampleFakeWorld';

const WORLD = { hotels: [buildHotel({ id: '1' })], members: [buildMember({ id: '1' })] };
const HOTEL = { targetType: 'hotel', targetId: '1' };
const FILE = { uri: 'file:///photo.jpg', name: 'photo.jpg', type: 'image/jpeg' };
const TRIP = { from: { lat: 48.85, lng: 2.34 }, to: { lat: 48.86, lng: 2.35 }, mode: 'walking' };

function createMemberApi(modes = {}) {
  const backend = createFakeBackend(WORLD);
  backend.setModes(modes);
  const api = backend.createApi();
  api.setToken(backend.createSession('1').token);
  return { api, backend };
}

describe('modes', () => {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  test('a delayed call resolves after the delay', async () => {
    const onReply = vi.fn();
    createMemberApi({ delayMs: 500 }).api.checkHealth().then(onReply);
    await vi.advanceTimersByTimeAsync(499);
    expect(onReply).not.toHaveBeenCalled();
    await vi.advanceTimersByTimeAsync(1);
    expect(onReply).toHaveBeenCalled();
  });

  test('a delay beyond the request timeout times out', async () => {
    const failure = createMemberApi({ delayMs: 60_000 })
      .api.checkHealth()
      .catch(error => error);
    await vi.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
    expect(await failure).toMatchObject({ code: 'timeout' });
  });

  test('a write made offline saves nothing', async () => {
    const { api, backend } = createMemberApi({ isOffline: true });
    await expect(api.addFavourite('1')).rejects.toMatchObject({ code: 'offline' });
    backend.setModes({ isOffline: false });
    expect((await api.listFavourites('USD', null)).items).toEqual([]);
  });

  test('an error can be limited to some calls', async () => {
    const error = { code: 'route_engine_failure', message: 'No route.' };
    const { api } = createMemberApi({ error: { ...error, callNames: ['getRoute'] } });
    await expect(api.getRoute(TRIP)).rejects.toMatchObject(error);
    await expect(api.checkHealth()).resolves.toBeUndefined();
  });

  test('a cancelled upload stops reporting progress', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: vi.fn() };
    const upload = createMemberApi({ delayMs: 1000 }).api.uploadPhoto(HOTEL, FILE, options);
    await vi.advanceTimersByTimeAsync(500);
    controller.abort();
    await expect(upload).rejects.toMatchObject({ code: 'cancelled' });
    await vi.runAllTimersAsync();
    expect(options.onProgress).toHaveBeenLastCalledWith(0.5);
  });
});

test('backends that share a world do not share changes', async () => {
  await createMemberApi().api.updateMe({ displayName: 'Changed' });
  expect((await createMemberApi().api.getMe()).displayName).toBe('Member 1');
});

test('an uploaded photo is shown from its own file', async () => {
  const { api } = createMemberApi();
  const photo = await api.uploadPhoto(HOTEL, FILE);
  expect(api.getImageSource(photo.url, 320)).toEqual({ uri: FILE.uri });
});

test('a route joins its two ends with a turn', async () => {
  const { line, steps } = await createMemberApi().api.getRoute(TRIP);
  expect([line[0], line.at(-1)]).toEqual([
    [2.34, 48.85],
    [2.35, 48.86],
  ]);
  expect(steps.map(step => step.maneuver)).toEqual(['depart', 'right', 'arrive']);
});

describe('the sample world', () => {
  const api = createFakeBackend(createSampleFakeWorld()).createApi();

  test.each(['Bali', 'Maldives'])('a search for %s leads to five-star resorts', async query => {
    const [{ bbox }] = await api.listSuggestions({ query });
    const filter = { ...DEFAULT_FILTER, stars: [5] };
    const { hotels } = await api.searchHotels({
      area: { bbox },
      filter,
      currency: 'USD',
      near: null,
    });
    expect(hotels.filter(hotel => hotel.stars === 5).length).toBeGreaterThan(5);
  });

  test('Paris has enough hotels for clusters', async () => {
    const [paris] = await api.listSuggestions({ query: 'Paris' });
    expect(paris.wholeArea.hotelCount).toBeGreaterThan(500);
  });
});

test('the fake imports no Node module', async () => {
  const entryPoints = ['fakeBackend', 'sampleFakeWorld'].map(name =>
    fileURLToPath(new URL(`../../fake/${name}.ts`, import.meta.url)),
  );
  const options = { bundle: true, platform: 'browser', write: false, outdir: 'unused' };
  expect((await build({ entryPoints, ...options })).errors).toEqual([]);
});
