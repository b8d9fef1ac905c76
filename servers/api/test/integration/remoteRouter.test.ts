import Fastify from 'fastify';
import { describe, expect, it, onTestFinished } from 'vitest';
import { createRemoteValhallaEngine } from '../../src/adapters/router/remoteValhallaEngine';
import { createValhallaRequest } from '../../src/adapters/router/valhallaRequest';
import { createValhallaRouter } from '../../src/adapters/router/valhallaRouter';

const from = { lat: 3.85, lng: -12.02 };
const to = { lat: 4.07, lng: -12.095 };
const summary = { length: 25.8, time: 1200.4 };
const maneuver = {
  ...summary,
  type: 1,
  instruction: 'Drive north.',
  begin_shape_index: 0,
  end_shape_index: 1,
};
const valhallaResponse = {
  trip: { summary, legs: [{ shape: '_p~iF~ps|U_ulLnnqC', maneuvers: [maneuver] }] },
};

async function startService(handleRoute) {
  const service = Fastify({ forceCloseConnections: true }).post('/valhalla/route', handleRoute);
  onTestFinished(() => service.close());
  return `${await service.listen({ host: '127.0.0.1', port: 0 })}/valhalla`;
}

function findRoute(serviceUrl) {
  const router = createValhallaRouter({ DATA_DIR: 'unused', ROUTER_URL: serviceUrl });
  return router.findRoute(from, to, 'driving');
}

describe('routing through ROUTER_URL', () => {
  it('sends the request that the local engine would get', async () => {
    const requestBodies = [];
    const serviceUrl = await startService(request => {
      requestBodies.push(request.body);
      return valhallaResponse;
    });

    await findRoute(serviceUrl);

    expect(requestBodies).toEqual([createValhallaRequest(from, to, 'driving')]);
  });

  it.each(['', '/'])('reads the route from a URL with the suffix "%s"', async suffix => {
    const serviceUrl = await startService(() => valhallaResponse);

    expect(await findRoute(serviceUrl + suffix)).toMatchObject({
      distance: 25_800,
      duration: 1200,
      line: [from, to].map(({ lng, lat }) => [lng, lat]),
    });
  });

  it.each([
    [154, 'route_too_far'],
    [170, 'route_no_path'],
    [171, 'route_no_coverage'],
    [442, 'route_no_path'],
    [199, 'route_engine_failure'],
  ])('translates Valhalla error %i to %s', async (valhallaCode, code) => {
    const serviceUrl = await startService((_request, reply) =>
      reply.status(400).send({ error_code: valhallaCode }),
    );

    await expect(findRoute(serviceUrl)).rejects.toMatchObject({ code });
  });

  it.each([
    ["a proxy's error page", (_request, reply) => reply.status(502).send('<h1>Bad Gateway</h1>')],
    ['a response without a trip', () => ({ status: 'ok' })],
    ['a dropped connection', request => void request.socket.destroy()],
  ])('reports %s as an engine failure', async (_description, handleRoute) => {
    const serviceUrl = await startService(handleRoute);

    await expect(findRoute(serviceUrl)).rejects.toMatchObject({ code: 'route_engine_failure' });
  });

  it('times out on a service that never responds', async () => {
    const serviceUrl = await startService(() => new Promise(() => {}));
    const requestRoute = createRemoteValhallaEngine(serviceUrl, 20);

    await expect(requestRoute({})).rejects.toMatchObject({ name: 'TimeoutError' });
  });
});
