import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import firebaseConfig from '../../firebase.json';
import { EMULATOR_PROJECT_ID } from '../emulatorProject';
import { FUNCTION_PARAMETERS, FUNCTION_SECRETS } from './functionSettings';

export const CACHE_DIRECTORY = path.resolve('.cache/firebase');

/** Paths in a configuration are relative to it, so the generated one is beside firebase.json. */
const GENERATED_CONFIG_PATH = 'firebase.json.local';

const REQUIRED_COMMANDS = {
  firebase: 'The Firebase CLI (npm install --global firebase-tools@14.27.0)',
  java: 'Java 17 or later',
};

/** Returns the name of the first program that the emulators need and PATH lacks. */
export function findMissingProgram(): string | undefined {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return Object.entries(REQUIRED_COMMANDS).find(
    ([command]) => !directories.some((directory) => existsSync(path.join(directory, command))),
  )?.[1];
}

/** Moves only the three emulators that the app uses to `host`. */
export function createEmulatorConfig(host: string): typeof firebaseConfig {
  const { auth, firestore, functions } = firebaseConfig.emulators;
  const emulators = {
    ...firebaseConfig.emulators,
    auth: { ...auth, host },
    firestore: { ...firestore, host },
    functions: { ...functions, host },
  };
  return { ...firebaseConfig, emulators };
}

function writeEnvironmentFile(filePath: string, values: object): void {
  const lines = Object.entries(values).map(([name, value]) => `${name}=${value}\n`);
  writeFileSync(filePath, lines.join(''));
}

/** Builds the functions and writes their settings. Returns the CLI's arguments and its environment. */
export function prepareEmulators(host: string): { cliArguments: string[]; environment: NodeJS.ProcessEnv } {
  execFileSync('npm', ['run', '--silent', 'build', '--workspace', 'functions'], { stdio: 'inherit' });
  writeEnvironmentFile('functions/.env.local', FUNCTION_PARAMETERS);
  writeEnvironmentFile('functions/.secret.local', FUNCTION_SECRETS);
  writeFileSync(GENERATED_CONFIG_PATH, JSON.stringify(createEmulatorConfig(host)));

  // The CLI has no switch for its message of the day, so its cache says that one was just fetched.
  const configStorePath = path.join(CACHE_DIRECTORY, 'configstore/firebase-tools.json');
  mkdirSync(path.dirname(configStorePath), { recursive: true });
  writeFileSync(configStorePath, JSON.stringify({ motd: { fetched: Date.now() } }));

  return {
    cliArguments: [
      `--project=${EMULATOR_PROJECT_ID}`,
      `--config=${GENERATED_CONFIG_PATH}`,
      '--only=auth,firestore,functions',
    ],
    // Each of these prevents one request to the internet, or an extra listening port.
    environment: {
      ...process.env,
      XDG_CONFIG_HOME: CACHE_DIRECTORY,
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
  };
}
