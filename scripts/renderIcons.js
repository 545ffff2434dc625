// Renders the PNGs in assets/ from assets/logo.svg, with the Chromium on PATH.
import { execFileSync } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from 'playwright-core';

import appConfig from '../app.json' with { type: 'json' };

const ASSET_DIRECTORY = path.join(import.meta.dirname, '..', 'assets');
const BACKGROUND_STYLE = `main { background: ${appConfig.expo.backgroundColor} }`;
const MONOCHROME_STYLE = 'svg { filter: brightness(0) invert(1) } #court-surface { fill: none }';

/** Keeps the logo inside the safe zone of Android's adaptive icons, 66 of 108 dp in diameter. */
const ADAPTIVE_SCALE = 0.6;

const ICONS = [
  { fileName: 'icon.png', size: 1024, scale: 0.96, style: BACKGROUND_STYLE },
  { fileName: 'adaptive-icon.png', size: 1024, scale: ADAPTIVE_SCALE },
  { fileName: 'monochrome-icon.png', size: 1024, scale: ADAPTIVE_SCALE, style: MONOCHROME_STYLE },
  { fileName: 'splash-icon.png', size: 1024, scale: 1 },
  {
    fileName: 'favicon.png',
    size: 96,
    scale: 1.06,
    style: `${BACKGROUND_STYLE} main { border-radius: 22% }`,
  },
];

async function renderIcon(page, logoSvg, { fileName, size, scale, style = '' }) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`
    <style>
      main { position: fixed; inset: 0 }
      svg { display: block; scale: ${scale} }
      ${style}
    </style>
    <main>${logoSvg}</main>`);
  await page.screenshot({ path: path.join(ASSET_DIRECTORY, fileName), omitBackground: true });
}

const logoSvg = await readFile(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');
const executablePath = execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim();
const browser = await chromium.launch({ executablePath });
try {
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await renderIcon(page, logoSvg, icon);
  }
} finally {
  await browser.close();
}
