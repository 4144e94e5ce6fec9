// Usage: tsx e2e/screenshots.ts [--variant NAME]... [SCENE_FILE_NAME]...
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { listControlFaults } from './support/audit';
import { launchBrowser, openPreview, type PreviewOptions } from './support/preview';
import type { Scene } from './support/scene';
import { createUser } from './support/user';

const SCENE_DIRECTORY = path.resolve('e2e/scenes');
const OUTPUT_DIRECTORY = path.resolve('screenshots');
const SETTLE_MS = 350;
const LARGE_FONT_SCALE = 2;

const VARIANTS: Record<string, PreviewOptions> = {
  light: {},
  dark: { colorScheme: 'dark' },
  narrow: { width: 320 },
  'large-text': { query: { fontScale: String(LARGE_FONT_SCALE) } },
};

// A browser has no system text size, so this scales each text element once. Icons keep their size, as on a phone.
// It ignores maxFontSizeMultiplier, except in the tab bar.
const SCALE_TEXT_SCRIPT = `[...document.querySelectorAll('[dir=auto], [dir=auto] span, input, textarea')]
  .filter((element) => !element.dataset.scaled && !element.closest('[role=tablist] [aria-label]'))
  .map((element) => [element, getComputedStyle(element)])
  .filter(([, style]) => style.fontFamily.includes('Inter'))
  .map(([element, style]) => [element, parseFloat(style.fontSize), parseFloat(style.lineHeight)])
  .forEach(([element, fontSize, lineHeight]) => {
    element.dataset.scaled = 'true';
    element.style.fontSize = fontSize * ${LARGE_FONT_SCALE} + 'px';
    if (lineHeight) element.style.lineHeight = lineHeight * ${LARGE_FONT_SCALE} + 'px';
  })`;

async function runScene(
  browser: Browser,
  groupName: string,
  scene: Scene,
  variantName: string,
): Promise<string[]> {
  const variant = VARIANTS[variantName];
  const { page, errors } = await openPreview(browser, {
    ...variant,
    query: { ...scene.query, ...variant?.query },
  });

  async function capture(name: string): Promise<void> {
    await page.waitForTimeout(SETTLE_MS);
    if (variant?.query?.fontScale) {
      await page.evaluate(SCALE_TEXT_SCRIPT);
      await page.waitForTimeout(SETTLE_MS);
    }
    errors.push(...(await listControlFaults(page)).map((fault) => `${name}: ${fault}`));
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variantName, `${groupName}-${name}.png`) });
  }

  await scene.run(createUser(page), capture).catch((error: Error) => errors.push(error.message));
  await page.close();
  return errors.map((error) => `${variantName} ${groupName} ${JSON.stringify(scene.query)}: ${error}`);
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { variant: { type: 'string', multiple: true } },
    allowPositionals: true,
  });
  const groupNames =
    positionals.length > 0 ? positionals : readdirSync(SCENE_DIRECTORY).map((name) => path.parse(name).name);
  const browser = await launchBrowser();
  for (const groupName of groupNames) {
    const { SCENES } = (await import(path.join(SCENE_DIRECTORY, `${groupName}.ts`))) as { SCENES: Scene[] };
    for (const scene of SCENES) {
      const variantNames = values.variant ?? Object.keys(VARIANTS);
      const errors = (
        await Promise.all(variantNames.map((name) => runScene(browser, groupName, scene, name)))
      ).flat();
      errors.forEach((error) => console.error(error));
      if (errors.length > 0) process.exitCode = 1;
    }
  }
  await browser.close();
  console.log(`Screenshots are in ${path.relative('.', OUTPUT_DIRECTORY)}/`);
}

captureScreenshots();
