// Usage: tsx e2e/printPackets.ts [SCENARIO]...
// Prints the accountant's packet of each sample with Chromium, the engine of Android's WebView.
import path from 'node:path';

import { PAGE } from '@/domain/export/packet/pagination';

import { renderSamplePacket } from './support/packet';
import { launchBrowser } from './support/preview';
import { SCENARIOS, type ScenarioName } from '../dev/sampleBooks/scenarios';

const OUTPUT_DIRECTORY = 'screenshots/packets';
const DEFAULT_SCENARIOS: ScenarioName[] = ['photographer', 'driver', 'extreme'];

async function printPackets(): Promise<void> {
  const requestedNames = process.argv.slice(2) as ScenarioName[];
  const browser = await launchBrowser();
  const page = await browser.newPage();
  for (const name of requestedNames.length > 0 ? requestedNames : DEFAULT_SCENARIOS) {
    await page.setContent(renderSamplePacket(SCENARIOS[name]()));
    await page.addStyleTag({ content: `@page { margin: ${PAGE.margin}pt; }` });
    await page.pdf({ format: 'Letter', path: path.join(OUTPUT_DIRECTORY, `${name}.pdf`) });
  }
  await browser.close();
  console.log(`Packets are in ${OUTPUT_DIRECTORY}/`);
}

printPackets();
