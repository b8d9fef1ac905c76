import { EventEmitter } from 'node:events';
import { setImmediate } from 'node:timers/promises';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createEventLoopMonitor } from '../../src/plugins/eventLoopMonitor';

let server;
let monitor;
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['performance'] });
  server = new EventEmitter();
  monitor = createEventLoopMonitor(server, 1000);
});
afterEach(() => vi.useRealTimers());

/** Simulates iterations that each handle a request and last for one of `durationsMs`. */
async function runIterations(durationsMs, { isAccepting }) {
  for (const durationMs of durationsMs) {
    if (isAccepting) server.emit('connection');
    monitor.isSaturated();
    vi.advanceTimersByTime(durationMs);
    await setImmediate();
  }
}

test('one iteration that exceeds the maximum delay is saturation', () => {
  monitor.isSaturated();
  vi.advanceTimersByTime(1001);
  expect(monitor.isSaturated()).toBe(true);
});

test('a stall while no request is being handled is not saturation', () => {
  vi.advanceTimersByTime(5000);
  expect(monitor.isSaturated()).toBe(false);
});

test('slow iterations are not saturation while no connection is waiting', async () => {
  await runIterations([600, 5, 5, 600], { isAccepting: false });
  expect(monitor.isSaturated()).toBe(false);
});

test('slow iterations are saturation while connections are waiting', async () => {
  await runIterations([600, 5, 5, 600], { isAccepting: true });
  expect(monitor.isSaturated()).toBe(true);
});

test('fast iterations are not saturation, however many connections they accept', async () => {
  await runIterations(Array(300).fill(5), { isAccepting: true });
  expect(monitor.isSaturated()).toBe(false);
});
