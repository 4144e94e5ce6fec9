import type { Page } from 'playwright-core';

import type { StandInName } from '../../dev/standInResults';

type Role = Parameters<Page['getByRole']>[0];

/** What a user can do, by role and label. A string name must match whole. */
export interface User {
  page: Page;
  press(name: string | RegExp, role?: Role): Promise<void>;
  openTab(name: string): Promise<void>;
  typeInto(label: string, text: string): Promise<void>;
  pickDate(date: string, label?: string): Promise<void>;
  /** Presses the button `name` and answers the file dialog that it opens. */
  chooseFile(name: string | RegExp, file: { name: string; content: string | Uint8Array }): Promise<void>;
  scrollTo(text: string | RegExp): Promise<void>;
  waitForText(text: string | RegExp): Promise<void>;
  /** Returns the text of the button or row `name`, on one line. */
  readRow(name: string | RegExp): Promise<string>;
  setResult(standInName: StandInName, result: string): Promise<void>;
}

export function createUser(page: Page): User {
  const user: User = {
    page,
    press: (name, role = 'button') => page.getByRole(role, { name, exact: true }).first().click(),
    openTab: (name) => user.press(name, 'tab'),
    async typeInto(label, text) {
      const input = page.getByRole('textbox', { name: label, exact: true });
      await input.fill(text);
      await input.blur();
    },
    async pickDate(date, label = 'Date') {
      await user.press(new RegExp(`^${label},`));
      await user.typeInto('Date as YYYY-MM-DD', date);
      await user.press('Done');
    },
    async chooseFile(name, file) {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), user.press(name)]);
      await chooser.setFiles({
        name: file.name,
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(file.content),
      });
    },
    scrollTo: (text) =>
      page
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .last()
        .evaluate((element) => element.scrollIntoView({ block: 'start' })),
    waitForText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }).first().waitFor(),
    readRow: async (name) =>
      (await page.getByRole('button', { name, exact: true }).first().innerText())
        .replace(/[\s\uE000-\uF8FF]+/g, ' ')
        .trim(),
    async setResult(standInName, result) {
      await page.evaluate(`milepenny.results[${JSON.stringify(standInName)}] = ${JSON.stringify(result)}`);
    },
  };
  return user;
}
