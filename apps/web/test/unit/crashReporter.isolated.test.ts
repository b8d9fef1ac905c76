import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { afterAll, describe, expect, test, vi } from 'vitest';

/** Stands in for both Sentry and the API, and emits `report` for each crash report that it receives. */
const sink = createServer(async (request, response) => {
  const [, itemHeader, item] = (await text(request)).split('\n');
  response.end('{}');
  if (itemHeader === '{"type":"event"}') sink.emit('report', JSON.parse(item));
});
await once(sink.listen(0, '127.0.0.1'), 'listening');
const sinkHost = `127.0.0.1:${sink.address().port}`;
afterAll(() => sink.close());

vi.stubEnv('SENTRY_DSN', `http://key@${sinkHost}/1`);
const { crashReporter } = await import('../../src/platform/crashReporter');

async function captureReport(error) {
  crashReporter.reportError(error);
  const [report] = await once(sink, 'report');
  return report;
}

// Made at once, while the library is still loading.
crashReporter.setUserId('7');
const earlyReport = await captureReport(new RangeError('During the download'));

describe('a crash report', () => {
  test("made before Sentry has loaded arrives with the user's id", () => {
    expect(earlyReport).toMatchObject({
      user: { id: '7' },
      exception: { values: [{ type: 'RangeError' }] },
    });
  });

  test('has no user after sign-out', async () => {
    crashReporter.setUserId(null);
    expect((await captureReport(new Error('After sign-out'))).user?.id).toBeUndefined();
  });

  test('omits review text that an error quotes', async () => {
    const report = await captureReport(new Error('Cannot save "Quiet rooms and kind staff."'));
    expect(JSON.stringify(report)).not.toContain('Quiet rooms');
  });

  test('lists requests without the positions in queries and tile paths', async () => {
    for (const path of ['/hotels?around=48.8606,2.3376', '/basemap/15/16596/11272.mvt?v=1']) {
      await (await fetch(`http://${sinkHost}${path}`)).text();
    }
    const { breadcrumbs } = await captureReport(new Error('After two requests'));
    expect(breadcrumbs.map(({ data }) => data.url)).toEqual([`http://${sinkHost}/hotels`]);
  });
});
