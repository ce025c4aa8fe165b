// Renders the SVG layers in assets/icon to the PNG files of the Android and iOS projects.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('../e2e/browser');

const ROOT_DIRECTORY = path.join(__dirname, '..');
const ANDROID_RESOURCES = path.join(ROOT_DIRECTORY, 'android/app/src/main/res');
const IOS_ASSETS = path.join(ROOT_DIRECTORY, 'ios/SnookerTableBilling/Images.xcassets');
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// An adaptive icon's layers are 108 dp wide, of which a launcher shows the central 72 dp.
const LAYER_SIZE_DP = 108;
const VISIBLE_SIZE_DP = 72;
const LEGACY_ICON_SIZE_DP = 48;
const LAUNCH_LOGO_SIZE_DP = 144;

/** @param {string} layerName */
function createLayerElement(layerName) {
  const svg = fs.readFileSync(path.join(ROOT_DIRECTORY, `assets/icon/${layerName}.svg`), 'base64');
  const size = `width="${LAYER_SIZE_DP}" height="${LAYER_SIZE_DP}"`;
  return `<image ${size} href="data:image/svg+xml;base64,${svg}" />`;
}

/** @param {string} layerName */
function createAdaptiveLayerSvg(layerName) {
  const viewBox = `0 0 ${LAYER_SIZE_DP} ${LAYER_SIZE_DP}`;
  return `<svg viewBox="${viewBox}">${createLayerElement(layerName)}</svg>`;
}

/** @param {string} borderRadius A CSS length. */
function createFlatIconSvg(borderRadius) {
  const inset = (LAYER_SIZE_DP - VISIBLE_SIZE_DP) / 2;
  const viewBox = `${inset} ${inset} ${VISIBLE_SIZE_DP} ${VISIBLE_SIZE_DP}`;
  const layers = createLayerElement('background') + createLayerElement('foreground');
  return `<svg viewBox="${viewBox}" style="border-radius: ${borderRadius}">${layers}</svg>`;
}

/** @typedef {{ outputPath: string, svg: string, sizePx: number }} IconImage */

/** @returns {IconImage[]} */
function listAndroidImages() {
  const roundIconSvg = createFlatIconSvg('50%');
  const launcherImages = Object.entries(ANDROID_DENSITIES).flatMap(([density, scale]) => [
    {
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      svg: roundIconSvg,
      sizePx: LEGACY_ICON_SIZE_DP * scale,
    },
    ...['background', 'foreground', 'monochrome'].map((layerName) => ({
      outputPath: `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher_${layerName}.png`,
      svg: createAdaptiveLayerSvg(layerName),
      sizePx: LAYER_SIZE_DP * scale,
    })),
  ]);
  const launchLogo = {
    outputPath: `${ANDROID_RESOURCES}/drawable-xxxhdpi/launch_logo.png`,
    svg: roundIconSvg,
    sizePx: LAUNCH_LOGO_SIZE_DP * ANDROID_DENSITIES.xxxhdpi,
  };
  return [...launcherImages, launchLogo];
}

/** @returns {IconImage[]} */
function listIosImages() {
  const appIcons = require(`${IOS_ASSETS}/AppIcon.appiconset/Contents.json`).images.map(
    ({ filename, size, scale }) => ({
      outputPath: `${IOS_ASSETS}/AppIcon.appiconset/${filename}`,
      svg: createFlatIconSvg('0'),
      sizePx: parseFloat(size) * parseFloat(scale),
    }),
  );
  const launchLogos = require(`${IOS_ASSETS}/LaunchLogo.imageset/Contents.json`).images.map(
    ({ filename, scale }) => ({
      outputPath: `${IOS_ASSETS}/LaunchLogo.imageset/${filename}`,
      svg: createFlatIconSvg('22.5%'),
      sizePx: LAUNCH_LOGO_SIZE_DP * parseFloat(scale),
    }),
  );
  return [...appIcons, ...launchLogos];
}

async function buildIcons() {
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage();
  for (const { outputPath, svg, sizePx } of [...listAndroidImages(), ...listIosImages()]) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(`<body style="margin: 0; display: grid">${svg}</body>`);
    // Chromium writes no alpha channel for a fully opaque image, which the App Store requires.
    await page.screenshot({ path: outputPath, omitBackground: true });
  }
  await browser.close();
}

buildIcons();
