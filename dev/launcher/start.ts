// `npm run dev`: the emulators, the mail and model servers, and Expo, which receives any further arguments.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { LOOPBACK_HOST } from '../emulatorProject';
import { SAMPLE_SUGGESTION } from '../sampleSuggestion';
import { startEmulators } from './emulators';
import { findMissingProgram } from './firebaseCli';
import { startMailServer, type LocalServer } from './mailServer';
import { startModelServer } from './modelServer';

const servers: LocalServer[] = [];

const interrupted = new Promise<void>((resolve) => {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
});

/** Resolves to false when the user interrupts the start. */
async function startCloud(host: string): Promise<boolean> {
  console.log(`Starting the Firebase emulators on ${host}. Sign-in codes are printed here.`);
  servers.push(await startMailServer((address, code) => console.log(`Sign-in code for ${address}: ${code}`)));
  servers.push(await startModelServer(() => JSON.stringify(SAMPLE_SUGGESTION)));
  const emulators = startEmulators(host);
  servers.push(emulators);
  return Promise.race([emulators.ready.then(() => true), interrupted.then(() => false)]);
}

async function runExpo(emulatorHost: string): Promise<void> {
  const expo = spawn('expo', ['start', 'dev', '--dev-client', '--web', ...process.argv.slice(2)], {
    // The app uses no Expo account or service, so the CLI need not contact one.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      EXPO_PUBLIC_EMULATOR_HOST: emulatorHost,
    },
    stdio: 'inherit',
  });
  interrupted.then(() => expo.kill('SIGINT'));
  const [exitCode] = await once(expo, 'exit');
  process.exitCode = exitCode ?? 0;
}

async function runDevelopmentServers(): Promise<void> {
  const missingProgram = findMissingProgram();
  if (missingProgram) {
    console.log(`${missingProgram} is not on PATH, so the app runs device-only, without cloud sync.`);
    return runExpo('');
  }
  const host = process.env.EMULATOR_HOST || LOOPBACK_HOST;
  if (await startCloud(host)) await runExpo(host);
}

runDevelopmentServers()
  .catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  })
  .finally(() => Promise.all(servers.map((server) => server.close())));
