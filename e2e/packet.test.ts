import { METRICS } from '@/domain/export/packet/pagination';

import { renderSamplePacket } from './support/packet';
import { launchBrowser } from './support/preview';
import { buildExpense, buildTrip } from '../dev/sampleBooks/builders';
import { createRandom, repeat } from '../dev/sampleBooks/random';
import { SCENARIOS } from '../dev/sampleBooks/scenarios';

/** Entries whose text is up to `maxWordCount` of `words`, so that rows wrap unevenly. */
function createWrappingSample(words, maxWordCount) {
  const random = createRandom(5);
  const pickText = () => repeat(random.pickInteger(1, maxWordCount), () => random.pickItem(words)).join(' ');
  return {
    records: {
      expenses: repeat(400, () =>
        buildExpense({ payee: pickText(), note: random.pickItem(['', pickText()]) }),
      ),
      trips: repeat(400, () => buildTrip({ toLabel: pickText(), purpose: pickText() })),
    },
  };
}

const SAMPLES = {
  photographer: SCENARIOS.photographer,
  driver: SCENARIOS.driver,
  extreme: SCENARIOS.extreme,
  'bank descriptions': () =>
    createWrappingSample(['AMZN', 'MKTP', 'WWW.WALMART.COM', '#48210', 'SAN FRANCISCO', 'CA', 'PURCHASE'], 8),
  sentences: () =>
    createWrappingSample(
      ['meeting', 'with', 'the', 'homeowners', 'about', 'new', 'measurements', 'Monday'],
      24,
    ),
  'unbroken text': () =>
    createWrappingSample(['https://www.example.com/orders/2026/000123456789', '東京写真機材株式会社'], 4),
};

let browser;
beforeAll(async () => (browser = await launchBrowser()));
afterAll(() => browser.close());

test.each(Object.keys(SAMPLES))('every block of the packet for %s fits one page', async (name) => {
  const page = await browser.newPage();
  await page.setContent(renderSamplePacket(SAMPLES[name]()));
  const sizes = await page.$$eval('.block', (blocks) =>
    blocks.map((block) => ({ width: block.scrollWidth, height: block.offsetHeight })),
  );

  expect(sizes.length).toBeGreaterThan(13);
  expect(Math.max(...sizes.map((size) => size.width))).toBeLessThanOrEqual(METRICS.contentWidth);
  expect(Math.max(...sizes.map((size) => size.height))).toBeLessThanOrEqual(METRICS.contentHeight);
});
