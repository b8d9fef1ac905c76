import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';

/** Spawns the server bundle with `variables` as its whole environment. */
export function spawnServerProcess(bundlePath, variables) {
  const child = spawn(process.execPath, [bundlePath], { env: variables });
  const logLines = [];
  const exited = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[exitCode], stderr]) => ({ exitCode, stderr }),
  );
  const listening = new Promise(resolve => {
    createInterface({ input: child.stdout }).on('line', line => {
      logLines.push(line);
      const url = /Server listening at ([^"]+)/.exec(line)?.[1];
      if (url) resolve(url);
    });
  });

  async function rejectOnExit() {
    throw new Error(`The server exited before listening: ${(await exited).stderr}`);
  }

  return {
    logLines,
    waitForUrl: () => Promise.race([listening, rejectOnExit()]),
    waitForExit: () => exited,
    sendSignal: signal => child.kill(signal),
  };
}
