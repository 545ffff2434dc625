import { once } from 'node:events';
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';

import { chromium } from 'playwright-core';
import serveHandler from 'serve-handler';
import which from 'which';

import { createPageDriver } from './pageDriver.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../dist', import.meta.url));
const ACTION_TIMEOUT_MS = 20_000;

export const VIEWPORTS = {
  smallPhone: { width: 320, height: 640 },
  phone: { width: 390, height: 844 },
  phoneLandscape: { width: 844, height: 390 },
  tablet: { width: 1180, height: 820 },
  tabletPortrait: { width: 820, height: 1180 },
};

/** Serves the output of `npm run build:preview` on loopback and starts the Chromium on PATH. */
export async function startPreviewBrowser(launchOptions) {
  const server = createServer((request, response) =>
    serveHandler(request, response, { public: PREVIEW_DIRECTORY }),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `http://127.0.0.1:${server.address().port}`;
  const browser = await chromium.launch({
    executablePath: await which('chromium'),
    ...launchOptions,
  });

  /** Opens the app with empty browser storage. `query` holds `scenario`, `appearance` and `locale`. */
  async function openApp({ viewport = VIEWPORTS.phone, contextOptions, ...query } = {}) {
    const context = await browser.newContext({
      viewport,
      // The screens that appear before the preferences are read follow the device.
      locale: query.locale === 'zh-Hant' ? 'zh-TW' : 'en-US',
      colorScheme: query.appearance ?? 'light',
      permissions: ['clipboard-read', 'clipboard-write'],
      ...contextOptions,
    });
    context.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await context.newPage();
    const driver = createPageDriver(page, query.locale ?? 'en');
    await page.goto(`${origin}/?${new URLSearchParams(query)}`);
    await page.getByRole('heading').first().waitFor();
    return driver;
  }

  async function stop() {
    await browser.close();
    server.close();
  }

  return { origin, openApp, stop };
}
