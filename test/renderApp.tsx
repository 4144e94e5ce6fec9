// Renders the real App with stand-ins, and drives it by role and label as a user would.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { App } from '@/App';
import { createProfile } from '@/domain/ledger/profile';

import { readStoredData, TODAY } from './createTestStore';
import { createStandInServices } from '../dev/createStandInServices';
import { createStandInResults } from '../dev/standInResults';

export { screen };

/** Longer than the double-tap interval and shorter than a toast. */
const SETTLE_MS = 400;

export async function advanceTime(milliseconds = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/**
 * `records` and `preferences` are the stored data, or `sample` holds both. The default is a single filer outside
 * California on the free plan, viewing 2026. `prepare` may change the stand-ins before the first render.
 */
export async function renderApp(options = {}) {
  const { records, preferences, today = TODAY, initialUrl, prepare } = options;
  const sample = options.sample ?? {
    records: { profile: [createProfile(2026)], ...records },
    preferences: { selectedYear: 2026, ...preferences },
  };
  jest.useFakeTimers();
  const appStateListeners = new Set();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  const results = createStandInResults(options.results);
  const services = createStandInServices({ sample, today, results, initialUrl });
  await prepare?.(services);

  async function launch() {
    render(<App services={services} />);
    await advanceTime();
    await advanceTime();
  }
  await launch();

  return {
    services,
    /** Assign to a property to change a stand-in's result. */
    results,
    /** The stored records of a collection. */
    listRecords: (collection) => [...readStoredData(services.storage).books[collection].values()],
    readPreferences: () => readStoredData(services.storage).preferences,
    async restart() {
      screen.unmount();
      await launch();
    },
    async setAppState(status) {
      act(() => [...appStateListeners].forEach((listener) => listener(status)));
      await advanceTime();
    },
  };
}

/** `name` matches a control's label or any text inside it. A control labelled exactly `name` wins. */
function getControl(name, role) {
  const labelledControls = screen
    .queryAllByRole(role, { name })
    .filter((control) => control.props.accessibilityLabel === name);
  return labelledControls.length === 1 ? labelledControls[0] : screen.getByRole(role, { name });
}

export async function press(name, role = 'button') {
  fireEvent.press(getControl(name, role));
  await advanceTime();
}

export async function openTab(name) {
  await press(name, 'tab');
}

export async function typeInto(label, text) {
  const input = screen.getByLabelText(label);
  fireEvent(input, 'focus');
  fireEvent.changeText(input, text);
  await advanceTime(0);
  fireEvent(screen.getByLabelText(label), 'blur');
  await advanceTime(0);
}

export async function pickDate(date, label = 'Date') {
  await press(new RegExp(`^${label},`));
  await typeInto('Date as YYYY-MM-DD', date);
  await press('Done');
}

function collectText(node) {
  return typeof node === 'string' ? node : node.children.map(collectText).join(' ');
}

/** Returns all the text of the one button or row that contains `name`. */
export function getRowText(name, role = 'button') {
  return collectText(getControl(name, role)).replace(/\s+/g, ' ');
}
