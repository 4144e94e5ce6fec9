import { DARK_COLORS, LIGHT_COLORS, TONES } from './colors';

const GROUNDS = ['background', 'surface', 'surfaceInset'];
const TINTS = Object.values(TONES).map((tone) => tone.background);

const TEXT_PAIRS = [
  ...['text', 'textSecondary'].flatMap((text) => [...GROUNDS, ...TINTS].map((ground) => [text, ground])),
  ...Object.values(TONES).flatMap(({ foreground, background }) =>
    [...GROUNDS, background].map((ground) => [foreground, ground]),
  ),
  ...['onSummary', 'onSummarySecondary'].flatMap((text) => [
    [text, 'summaryStart'],
    [text, 'summaryEnd'],
  ]),
  ['text', 'surfaceRaised'],
  ['onFill', 'primaryFill'],
  ['onFill', 'toast'],
  ['toastAction', 'toast'],
];

function computeLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(...hexColors) {
  const [darker, lighter] = hexColors.map(computeLuminance).sort((left, right) => left - right);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('the %s theme', (_name, colors) => {
  test('every text color has a contrast of 4.5 on its grounds', () => {
    expect(
      TEXT_PAIRS.filter(([text, ground]) => !(computeContrast(colors[text], colors[ground]) >= 4.5)),
    ).toEqual([]);
  });

  test('an unselected control has a contrast of 3 on a card', () => {
    expect(computeContrast(colors.controlBorder, colors.surface)).toBeGreaterThanOrEqual(3);
  });
});
