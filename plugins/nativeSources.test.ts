// The native sources repeat a few of the app's values, since they cannot import them.
import fs from 'node:fs';
import path from 'node:path';

import { parseCaptureLink } from '@/domain/capture/captureLink';
import { SIRI_PHRASES } from '@/features/shortcuts/entryPoints';
import { DARK_COLORS } from '@/theme/colors';

const ANDROID_DIRECTORY = 'plugins/native/android/capture';

function listMatches(relativePath, pattern) {
  const source = fs.readFileSync(path.resolve(__dirname, '..', relativePath), 'utf8');
  return [...source.matchAll(pattern)].map(([, value]) => value);
}

test.each([
  ['targets/widgets/_shared/CaptureLink.swift', ['voice', 'scan', 'trip', 'expense', 'income']],
  [`${ANDROID_DIRECTORY}/java/CaptureWidgetProvider.kt`, ['voice', 'scan', 'trip', 'expense', 'income']],
  [`${ANDROID_DIRECTORY}/java/VoiceTileService.kt`, ['voice']],
  [`${ANDROID_DIRECTORY}/res/xml/capture_shortcuts.xml`, ['voice', 'scan', 'trip', 'expense']],
])('the app parses every link in %s', (relativePath, actions) => {
  const urls = listMatches(relativePath, /"(milepenny:[^"]*)"/g);
  expect(urls.map((url) => parseCaptureLink(url).action)).toEqual(actions);
});

test.each([
  ['targets/widgets/Palette.swift', /hex: 0x(\w{6})/g],
  [`${ANDROID_DIRECTORY}/res/values/capture_colors.xml`, />#(\w{6})</g],
])('%s has the theme’s colors', (relativePath, pattern) => {
  const { summaryStart, summaryEnd, primaryFill, summaryDivider } = DARK_COLORS;
  expect(listMatches(relativePath, pattern).map((hex) => `#${hex}`)).toEqual([
    summaryStart,
    summaryEnd,
    primaryFill,
    summaryDivider,
  ]);
});

test('the help page teaches the first phrase of every App Shortcut', () => {
  const phrases = listMatches('plugins/native/ios/MilepennyShortcuts.swift', /phrases: \[\s*"([^"]*)"/g);
  expect(phrases.map((phrase) => phrase.replace('\\(.applicationName)', 'Milepenny'))).toEqual(
    SIRI_PHRASES.map(({ phrase }) => phrase),
  );
});
