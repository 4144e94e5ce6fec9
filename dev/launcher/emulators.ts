import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';

import { CACHE_DIRECTORY, prepareEmulators } from './firebaseCli';
import type { LocalServer } from './mailServer';

const LOG_PATH = path.join(CACHE_DIRECTORY, 'emulators.log');
const DATA_DIRECTORY = path.join(CACHE_DIRECTORY, 'data');
const READY_MESSAGE = 'All emulators ready';

/** Accounts and their books are kept in `DATA_DIRECTORY` from one run to the next. */
export function startEmulators(host: string): LocalServer & { ready: Promise<void> } {
  const { cliArguments, environment } = prepareEmulators(host);
  // Detached, so that it receives one signal, from `close`. A second one would make it skip its cleanup.
  const cli = spawn(
    'firebase',
    ['emulators:start', ...cliArguments, `--import=${DATA_DIRECTORY}`, '--export-on-exit'],
    {
      env: environment,
      stdio: ['ignore', 'pipe', 'pipe'],
      detached: true,
    },
  );
  const exited = once(cli, 'exit');
  const log = createWriteStream(LOG_PATH);
  for (const output of [cli.stdout, cli.stderr]) output.pipe(log, { end: false });

  const ready = new Promise<void>((resolve, reject) => {
    let lastLine = '';
    createInterface(cli.stdout).on('line', (line) => {
      lastLine = line.trim() || lastLine;
      if (line.includes(READY_MESSAGE)) resolve();
    });
    exited.then(
      () => reject(new Error(`The emulators exited. ${lastLine}\nTheir output is in ${LOG_PATH}`)),
      reject,
    );
  });
  return {
    ready,
    async close() {
      cli.kill('SIGINT');
      await exited;
    },
  };
}
