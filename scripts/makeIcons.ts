import { readFileSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import { chromiumOptions } from './chromium';

const ANDROID = 'app/android/app/src/main/res';
const IOS = 'app/ios/SchoolHR/Images.xcassets';
const PIXELS_PER_POINT = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const icon = readFileSync('app/public/icon.svg', 'utf8');
// Android cuts its own shape from the middle two thirds, over a background of its own.
const foreground = icon.replace(/<rect.*?>/, '').replace('0 0 64 64', '-16 -16 96 96');
// iOS rounds the corners itself, and refuses transparency.
const square = icon.replace(/ rx="\d+"/, '');

const browser = await chromium.launch(chromiumOptions());
const page = await browser.newPage();

async function draw(file: string, svg: string, pixels: number): Promise<void> {
  await page.setViewportSize({ width: pixels, height: pixels });
  await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
  writeFileSync(file, await page.screenshot({ omitBackground: svg !== square }));
}

for (const [density, scale] of Object.entries(PIXELS_PER_POINT)) {
  await draw(`${ANDROID}/mipmap-${density}/ic_launcher.png`, icon, 48 * scale);
  await draw(`${ANDROID}/mipmap-${density}/ic_launcher_foreground.png`, foreground, 108 * scale);
}
await draw(`${IOS}/AppIcon.appiconset/icon.png`, square, 1024);
await draw(`${IOS}/Logo.imageset/logo.png`, icon, 88 * 3);
await browser.close();
