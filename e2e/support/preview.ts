// Opens the exported browser preview in Chromium. `npm run build:preview` exports it.
import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser, type Page } from 'playwright-core';

const PREVIEW_DIRECTORY = path.resolve('dev/dist');

/** Requests to this origin are answered from `PREVIEW_DIRECTORY`; no server listens on it. */
const PREVIEW_ORIGIN = 'http://localhost';

const BROWSER_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export interface PreviewOptions {
  /** The preview's URL parameters, such as `scenario` and stand-in results. */
  query?: Record<string, string>;
  width?: number;
  colorScheme?: 'light' | 'dark';
}

export interface Preview {
  page: Page;
  /** Uncaught exceptions and console errors. */
  errors: string[];
  /** Requests to any other origin. They are blocked. */
  externalUrls: string[];
}

function findChromium(): string {
  const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
  const candidates = directories.flatMap((directory) =>
    BROWSER_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(`None of ${BROWSER_NAMES.join(', ')} is on PATH; install one or set CHROMIUM_PATH`);
  return executablePath;
}

export function launchBrowser(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--disable-component-update',
      '--disable-sync',
    ],
  });
}

export async function openPreview(
  browser: Browser,
  { query, width = 390, colorScheme = 'light' }: PreviewOptions = {},
): Promise<Preview> {
  const page = await browser.newPage({
    viewport: { width, height: width < 360 ? 640 : 844 },
    deviceScaleFactor: 2,
    colorScheme,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
  });
  const preview: Preview = { page, errors: [], externalUrls: [] };
  page.setDefaultTimeout(20_000);
  page.on('pageerror', (error) => preview.errors.push(error.stack ?? error.message));
  page.on('console', (message) => message.type() === 'error' && preview.errors.push(message.text()));
  await page.route('**/*', (route) => {
    const url = new URL(route.request().url());
    if (url.origin === PREVIEW_ORIGIN) {
      return route.fulfill({
        path: path.join(
          PREVIEW_DIRECTORY,
          url.pathname === '/' ? 'index.html' : decodeURIComponent(url.pathname),
        ),
      });
    }
    preview.externalUrls.push(url.href);
    return route.abort();
  });
  await page.goto(
    `${PREVIEW_ORIGIN}/?${new URLSearchParams({ today: '2027-01-11', menu: 'hidden', ...query })}`,
  );
  await page.getByRole('heading').first().waitFor();
  return preview;
}
