// Renders the launcher, launch screen and notification images from the SVG files in icons/.
import {readFileSync} from 'node:fs';
import path from 'node:path';

import {chromium} from '@playwright/test';
import which from 'which';

const ROOT_DIRECTORY = path.dirname(import.meta.dirname);
const ANDROID_DIRECTORY = 'android/app/src/main/res';
const IOS_DIRECTORY = 'ios/Tsela/Images.xcassets';
const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
// The size at which Android 12 and later draw the icon on their own launch screen.
const LAUNCH_LOGO_POINTS = 160;

const FOREGROUND = {source: 'landscape.svg', scale: 1, frameStyle: ''};
const SQUARE = {source: 'landscape.svg', scale: 108 / 72, frameStyle: 'background: #e0f2f7'};
const CIRCLE = {...SQUARE, frameStyle: `${SQUARE.frameStyle}; border-radius: 50%`};
const SYMBOL = {source: 'symbol.svg', scale: 1, frameStyle: ''};
const MONOCHROME = {...SYMBOL, scale: 0.5};

/** Each entry is an output path, its artwork and its size in pixels. */
const IMAGES = [
  ...Object.entries(ANDROID_DENSITIES).flatMap(([density, ratio]) => {
    const mipmapDirectory = `${ANDROID_DIRECTORY}/mipmap-${density}`;
    const drawableDirectory = `${ANDROID_DIRECTORY}/drawable-${density}`;
    return [
      [`${mipmapDirectory}/ic_launcher.png`, CIRCLE, 48 * ratio],
      [`${mipmapDirectory}/ic_launcher_foreground.png`, FOREGROUND, 108 * ratio],
      [`${mipmapDirectory}/ic_launcher_monochrome.png`, MONOCHROME, 108 * ratio],
      [`${drawableDirectory}/ic_notification.png`, SYMBOL, 24 * ratio],
      [`${drawableDirectory}/launch_logo.png`, CIRCLE, LAUNCH_LOGO_POINTS * ratio],
    ];
  }),
  [`${IOS_DIRECTORY}/AppIcon.appiconset/AppIcon.png`, SQUARE, 1024],
  [`${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@2x.png`, CIRCLE, LAUNCH_LOGO_POINTS * 2],
  [`${IOS_DIRECTORY}/LaunchLogo.imageset/LaunchLogo@3x.png`, CIRCLE, LAUNCH_LOGO_POINTS * 3],
];

const browser = await chromium.launch({
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
});
const page = await browser.newPage();
for (const [outputPath, {source, scale, frameStyle}, size] of IMAGES) {
  const svg = readFileSync(path.join(import.meta.dirname, 'icons', source), 'utf8');
  await page.setViewportSize({width: size, height: size});
  await page.setContent(`
    <style>svg {display: block; scale: ${scale}}</style>
    <div style="position: fixed; inset: 0; overflow: hidden; ${frameStyle}">${svg}</div>`);
  await page.screenshot({
    path: path.join(ROOT_DIRECTORY, outputPath),
    omitBackground: true,
  });
}
await browser.close();
