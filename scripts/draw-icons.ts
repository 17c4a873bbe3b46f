// Draws the icons from app-mark.ts. Run it after changing the mark.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium } from 'playwright-core';

import { markSvg } from './app-mark.ts';
import { findChromium } from '../e2e/testing/chromium.ts';
import { ROOT } from './expo.ts';

const ICONS = [
  { file: 'assets/icon.png', size: 1024, radius: 0, inset: 6 },
  // Android crops an adaptive icon to its middle two thirds.
  { file: 'assets/android-icon.png', size: 1024, radius: null, inset: 22 },
  { file: 'assets/splash.png', size: 512, radius: 24, inset: 6 },
  { file: 'assets/favicon.png', size: 96, radius: 24, inset: 2 },
  // For a home screen, which may cut them to a circle.
  { file: 'public/icon-192.png', size: 192, radius: 0, inset: 12 },
  { file: 'public/icon-512.png', size: 512, radius: 0, inset: 12 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { file, size, ...look } of ICONS) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(`<body style="margin:0;line-height:0">${markSvg(look)}`);
  writeFileSync(join(ROOT, file), await page.screenshot({ omitBackground: look.radius !== 0 }));
}
await browser.close();
