import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { require as requireTypeScript } from 'tsx/cjs/api';

import { findChromium } from './findChromium.js';

const require = createRequire(import.meta.url);
const { lightColors } = requireTypeScript('../src/common/theme/tokens.ts', import.meta.url);

const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
const SHIELD_CATALOG = 'targets/shield-configuration/Assets.xcassets';
const CATALOG_INFO = { author: 'xcode', version: 1 };

const logo = readFileSync(path.join(REPOSITORY_ROOT, 'assets/logo.svg'), 'utf8');
const fontFile = require.resolve('@expo-google-fonts/ubuntu/700Bold/Ubuntu_700Bold.ttf');

const BASE_CSS = `
  @font-face { font-family: Ubuntu; src: url(data:font/ttf;base64,${readFileSync(fontFile, 'base64')}) }
  body { margin: 0; height: 100vh; display: grid; place-content: center; justify-items: center }
  svg { width: 100vw; display: block }
  #mark { transform-origin: 50px 50px }
  p { margin: 7vw 0 0; font: 11vw/1.2 Ubuntu; color: white }`;
const MARK_ONLY_CSS = '#background { display: none }';
const MONOCHROME_CSS = `${MARK_ONLY_CSS} #ring { stroke: white } #track { stroke-opacity: 0.3 }`;
// A launcher shows the central 72 of an adaptive icon's 108 dp.
const ADAPTIVE_CSS = `#mark { scale: ${72 / 108} }`;
const TILE_CSS = `
  svg { width: 62vw; border-radius: 24%; outline: 0.3vw solid #ffffff26; outline-offset: -0.3vw }`;

const IMAGES = [
  // App Store Connect rejects an icon with an alpha channel.
  { file: 'assets/icon.png', size: 1024, isOpaque: true },
  { file: 'assets/adaptive-background.png', size: 432, css: '#mark { display: none }' },
  { file: 'assets/adaptive-foreground.png', size: 432, css: MARK_ONLY_CSS + ADAPTIVE_CSS },
  { file: 'assets/adaptive-monochrome.png', size: 432, css: MONOCHROME_CSS + ADAPTIVE_CSS },
  {
    file: 'assets/notification-icon.png',
    size: 96,
    css: `${MONOCHROME_CSS} #mark { scale: 1.33 }`,
  },
  { file: 'assets/splash-ios.png', size: 780, css: TILE_CSS, caption: '<p>Upfront</p>' },
  // Android masks the splash image to a circle, which would clip the name.
  { file: 'assets/splash-android.png', size: 768, css: TILE_CSS },
  {
    file: `${SHIELD_CATALOG}/ShieldIcon.imageset/icon.png`,
    size: 300,
    css: `${MARK_ONLY_CSS} #mark { scale: 1.45 } #bolt { display: none } #lock { display: inline }`,
  },
];

async function renderImage(page, { file, size, css = '', caption = '', isOpaque = false }) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<!doctype html><style>${BASE_CSS}${css}</style>${logo}${caption}`);
  await page.evaluate('document.fonts.ready');
  await page.screenshot({ path: path.join(REPOSITORY_ROOT, file), omitBackground: !isOpaque });
}

function writeCatalogEntry(name, contents) {
  const directory = path.join(REPOSITORY_ROOT, SHIELD_CATALOG, name);
  const json = JSON.stringify({ ...contents, info: CATALOG_INFO }, null, 2);
  mkdirSync(directory, { recursive: true });
  writeFileSync(path.join(directory, 'Contents.json'), `${json}\n`);
}

function writeCatalogColor(name, hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((component) => `0x${component}`);
  const color = { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } };
  writeCatalogEntry(`${name}.colorset`, { colors: [{ idiom: 'universal', color }] });
}

writeCatalogEntry('.', {});
writeCatalogEntry('ShieldIcon.imageset', {
  images: [{ idiom: 'universal', filename: 'icon.png', scale: '3x' }],
});
writeCatalogColor('ShieldBackground', lightColors.navy);
writeCatalogColor('ShieldButton', lightColors.brandFill);

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const page = await browser.newPage();
  for (const image of IMAGES) await renderImage(page, image);
} finally {
  await browser.close();
}
