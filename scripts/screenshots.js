/**
 * Renders every screen state into screenshots/<variant>/, with one contact sheet for each variant.
 * `--variant` and `--state` take regular expressions that narrow the run.
 */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { LOCALES } from '../constants/options.js';
import { startPreviewBrowser, VIEWPORTS } from '../dev/automation/previewBrowser.js';
import { openScreenState, SCREEN_STATES } from '../dev/automation/screenStates.js';

const OUTPUT_DIRECTORY = 'screenshots';
const WORKER_COUNT = 4;
const CONTACT_SHEET_WIDTH = 3300;

const VARIANTS = {
  ...Object.fromEntries(
    ['smallPhone', 'phone', 'tablet'].flatMap((device) =>
      ['light', 'dark'].flatMap((appearance) =>
        LOCALES.map((locale) => [
          `${device}-${appearance}-${locale}`,
          { viewport: VIEWPORTS[device], appearance, locale },
        ]),
      ),
    ),
  ),
  'tabletPortrait-light-en': { viewport: VIEWPORTS.tabletPortrait },
  'phoneLandscape-light-en': { viewport: VIEWPORTS.phoneLandscape },
  'largeText-light-en': { viewport: VIEWPORTS.phone, hasLargeText: true },
};

/** Runs in the page: the proxy for the system's 200% text size. Icons and Display do not scale. */
function doubleTextSizes() {
  const elements = [...document.querySelectorAll('div[dir], h1, input, textarea')];
  const sizes = elements.map((element) => {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontFamily, fontSize, lineHeight };
  });
  for (const { element, fontFamily, fontSize, lineHeight } of sizes) {
    if (fontFamily.includes('Inter') && !element.closest('[data-testid=fixed-text-size]')) {
      element.style.fontSize = `${2 * parseFloat(fontSize)}px`;
      element.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
    }
  }
}

async function captureState(preview, stateName, { hasLargeText, ...options }, path) {
  const driver = await openScreenState(preview, stateName, options);
  if (hasLargeText) {
    await driver.page.evaluate(doubleTextSizes);
    await driver.page.waitForTimeout(200);
  }
  await driver.page.screenshot({ path });
  await driver.close();
}

async function writeContactSheet(preview, variantName, stateNames) {
  const figures = await Promise.all(
    stateNames.map(async (name) => {
      const image = await readFile(`${OUTPUT_DIRECTORY}/${variantName}/${name}.png`, 'base64');
      return `<figure style="display:inline-block;margin:8px"><figcaption>${name}</figcaption><img style="max-width:780px" src="data:image/png;base64,${image}"></figure>`;
    }),
  );
  const { page, close } = await preview.openApp({
    viewport: { width: CONTACT_SHEET_WIDTH, height: 600 },
  });
  await page.goto('about:blank');
  await page.setContent(
    `<body style="background:#d6dbd6;font:18px sans-serif">${figures.join('')}</body>`,
  );
  await writeFile(
    `${OUTPUT_DIRECTORY}/${variantName}.png`,
    await page.screenshot({ fullPage: true }),
  );
  await close();
}

const { values: filters } = parseArgs({
  options: { variant: { type: 'string', default: '' }, state: { type: 'string', default: '' } },
});
const stateNames = Object.keys(SCREEN_STATES).filter((name) =>
  new RegExp(filters.state).test(name),
);
const variants = Object.entries(VARIANTS).filter(([name]) =>
  new RegExp(filters.variant).test(name),
);

const preview = await startPreviewBrowser();
try {
  for (const [variantName, options] of variants) {
    await mkdir(`${OUTPUT_DIRECTORY}/${variantName}`, { recursive: true });
    const pendingNames = stateNames.values();
    const capturedNames = new Set();
    const runWorker = async () => {
      for (const name of pendingNames) {
        await captureState(
          preview,
          name,
          options,
          `${OUTPUT_DIRECTORY}/${variantName}/${name}.png`,
        ).then(
          () => capturedNames.add(name),
          (error) => {
            console.error(`variant=${variantName} state=${name}: ${error.message}`);
            process.exitCode = 1;
          },
        );
      }
    };
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
    await writeContactSheet(
      preview,
      variantName,
      stateNames.filter((name) => capturedNames.has(name)),
    );
    console.log(`${OUTPUT_DIRECTORY}/${variantName}.png: ${capturedNames.size} states`);
  }
} finally {
  await preview.stop();
}
