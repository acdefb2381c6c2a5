/** Draws the app's icons into assets/: a paw print whose pad is a clock. */
import { chromium } from '@playwright/test';

import { launchOptions } from './chromium.mjs';

const toe = (x, y, turn) =>
  `<ellipse cx="${x}" cy="${y}" rx="7" ry="9.5" transform="rotate(${turn} ${x} ${y})"/>`;

const paw = (color, scale) => `
  <mask id="hands"><rect width="100" height="100" fill="#fff"/>
    <path d="M50 51v11.5l8 5" fill="none" stroke="#000" stroke-width="4.2" stroke-linecap="round" stroke-linejoin="round"/>
  </mask>
  <g fill="${color}" transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    ${toe(22.5, 44, -32)}${toe(39.5, 27.5, -11)}${toe(60.5, 27.5, 11)}${toe(77.5, 44, 32)}
    <circle cx="50" cy="62.5" r="19.5" mask="url(#hands)"/>
  </g>`;

const ground = (corner) => `
  <linearGradient id="sky" x2="1" y2="1"><stop stop-color="#C4EAF8"/><stop offset="1" stop-color="#F0F9FC"/></linearGradient>
  <rect width="100" height="100" rx="${corner}" fill="url(#sky)"/>`;

const INK = '#0B6A8F';
const ICONS = [
  ['icon', 1024, ground(0) + paw(INK, 0.92)],
  ['icon-foreground', 1024, paw(INK, 0.66)],
  ['icon-monochrome', 1024, paw('#000', 0.66)],
  ['splash', 640, ground(50) + paw(INK, 0.8)],
  ['notification', 96, paw('#fff', 1.3)],
  ['favicon', 64, ground(22) + paw(INK, 1.1)],
];

const browser = await chromium.launch(launchOptions);
for (const [name, side, shapes] of ICONS) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(
    `<svg viewBox="0 0 100 100" style="position: fixed; inset: 0">${shapes}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: true });
}
await browser.close();
