import { Platform } from 'react-native';

import { openTab, press, renderApp, screen } from '../../../test/renderApp';

beforeEach(async () => {
  await renderApp();
  await openTab('Settings');
  await press(/^Voice and shortcuts/);
});

test('the example phrases follow the selected kind', async () => {
  expect(screen.getByText('“Starbucks 6.45 client coffee”')).toBeOnTheScreen();
  await press('Income', 'tab');
  expect(screen.getByText('“Got paid $1,500 from Acme”')).toBeOnTheScreen();
  expect(screen.queryByText('“Starbucks 6.45 client coffee”')).toBeNull();
});

test('only this platform’s entry points are listed', () => {
  const titlesByPlatform = {
    ios: ['Ask Siri', 'Lock Screen', 'Control Center'],
    android: ['App shortcuts', 'Quick Settings tile'],
  };
  const visibleTitles = Object.values(titlesByPlatform)
    .flat()
    .filter((title) => screen.queryByText(title));
  expect(visibleTitles).toEqual(titlesByPlatform[Platform.OS]);
});
