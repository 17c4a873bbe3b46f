// Draws the icons in assets/ from app-mark.ts. Run it after changing the mark.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from 'playwright-core';

import { markSvg } from './app-mark.ts';
import { findChromium } from '../e2e/testing/chromium.ts';
import { ROOT } from './expo.ts';

const ICONS = [
  { file: 'icon.png', size: 1024, radius: 0, inset: 6 },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'android-icon.png', size: 1024, radius: null, inset: 22 },
  { file: 'splash.png', size: 512, radius: 24, inset: 6 },
  { file: 'favicon.png', size: 96, radius: 24, inset: 2 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { file, size, ...look } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;line-height:0">${markSvg(look)}`);
  writeFileSync(join(ROOT, 'assets', file), await page.screenshot({ omitBackground: look.radius !== 0 }));
}
await browser.close();
