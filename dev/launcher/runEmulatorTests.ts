// Runs the `emulator` Jest project, with any further arguments, and then stops the emulators.
// The tests start the mail and model servers themselves, so that they can read codes and stop a server.
import { spawnSync } from 'node:child_process';

import { LOOPBACK_HOST } from '../emulatorProject';
import { findMissingProgram, prepareEmulators } from './firebaseCli';

const missingProgram = findMissingProgram();
if (missingProgram) {
  console.error(`${missingProgram} is not on PATH, and the emulator tests need it.`);
  process.exit(1);
}

const { cliArguments, environment } = prepareEmulators(LOOPBACK_HOST);
const jestArguments = process.argv.slice(2).map((argument) => JSON.stringify(argument));
const jestCommand = ['jest --selectProjects emulator --runInBand', ...jestArguments].join(' ');
const { status } = spawnSync(
  'firebase',
  ['emulators:exec', ...cliArguments, '--log-verbosity=SILENT', jestCommand],
  {
    env: environment,
    stdio: 'inherit',
  },
);
process.exitCode = status ?? 1;
