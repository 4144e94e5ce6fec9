import { createEmulatorConfig } from './firebaseCli';

function listEmulatorsOn(host, config) {
  return Object.keys(config.emulators).filter((name) => config.emulators[name].host === host);
}

test('a named host exposes only the three emulators that the app uses', () => {
  const config = createEmulatorConfig('192.168.1.20');

  expect(listEmulatorsOn('192.168.1.20', config)).toEqual(['auth', 'functions', 'firestore']);
  expect(listEmulatorsOn('127.0.0.1', config)).toEqual(['hub', 'logging', 'eventarc', 'tasks']);
});
