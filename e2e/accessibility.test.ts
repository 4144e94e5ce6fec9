// `npm run screenshots` applies the same audit to every scene. This runs it on the most used screens.
import { SCENES as dashboard } from './scenes/dashboard';
import { SCENES as drafts } from './scenes/drafts';
import { SCENES as entries } from './scenes/entries';
import { SCENES as ledger } from './scenes/ledger';
import { SCENES as quarterlies } from './scenes/quarterlies';
import { SCENES as settings } from './scenes/settings';
import { SCENES as taxes } from './scenes/taxes';
import { listControlFaults } from './support/audit';
import { launchBrowser, openPreview } from './support/preview';
import { createUser } from './support/user';

/** Longer than the double-tap interval. */
const SETTLE_MS = 360;

let browser;

beforeAll(async () => {
  browser = await launchBrowser();
});

afterAll(() => browser.close());

test.each(Object.entries({ dashboard, ledger, entries, drafts, taxes, quarterlies, settings }))(
  'every control in the main %s scene has a role, a label and room for a thumb',
  async (_name, scenes) => {
    const faults = [];
    const scene = scenes.find(({ query }) => ['photographer', 'driver'].includes(query.scenario));
    const { page } = await openPreview(browser, { query: scene.query });
    await scene.run(createUser(page), async () => {
      await page.waitForTimeout(SETTLE_MS);
      faults.push(...(await listControlFaults(page)));
    });
    await page.close();
    expect(faults).toEqual([]);
  },
);
