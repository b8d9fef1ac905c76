import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { expect, onTestFinished, test } from 'vitest';

const LOG_AND_EXIT = `
  import { createLogger } from '${new URL('../../src/logger.ts', import.meta.url)}';
  createLogger('info').info('shutting down');
  process.exit(0);`;

function spawnLoggingProcess() {
  const nodeArguments = ['--import', 'tsx', '--input-type', 'module', '--eval', LOG_AND_EXIT];
  const child = spawn(process.execPath, nodeArguments);
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

test('the last line is written before the process exits', async () => {
  expect(await text(spawnLoggingProcess().stdout)).toContain('shutting down');
});

test("the process exits although the log's reader has gone", async () => {
  const child = spawnLoggingProcess();
  child.stdout.destroy();
  const [exitCode] = await once(child, 'exit');
  expect(exitCode).toBe(0);
});
