/** Renders the app icons, notification icon and splash screen into android/ and ios/. */
import { execFileSync } from 'node:child_process';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import * as artwork from './artwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ICON = 'ios/Flagside/Images.xcassets/AppIcon.appiconset/AppIcon.png';
const SPLASH_LOGO = 'build/splash/source.png';

const DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

const ADAPTIVE_LAYERS = {
  background: artwork.BACKGROUND,
  foreground: artwork.FOREGROUND,
  monochrome: artwork.SILHOUETTE,
};

function renderSvg(content: string, viewBox: string, sizePx: number): Sharp {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}"
      width="${sizePx}" height="${sizePx}">${content}</svg>`),
  );
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function writeAndroidIcons(density: string, scale: number) {
  const mipmapDirectory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  for (const [layer, content] of Object.entries(ADAPTIVE_LAYERS)) {
    await writePng(
      renderSvg(content, artwork.FULL_VIEW_BOX, 108 * scale),
      `${mipmapDirectory}/ic_launcher_${layer}.png`,
    );
  }
  await writePng(
    renderSvg(artwork.ROUND_ICON, artwork.VISIBLE_VIEW_BOX, 48 * scale),
    `${mipmapDirectory}/ic_launcher.png`,
  );
  await writePng(
    renderSvg(artwork.SILHOUETTE, artwork.SILHOUETTE_VIEW_BOX, 24 * scale),
    `${ANDROID_RESOURCES}/drawable-${density}/ic_notification.png`,
  );
}

async function writeIosIcon(): Promise<void> {
  const content = artwork.BACKGROUND + artwork.FOREGROUND;
  // App Store Connect rejects an icon that has an alpha channel.
  await writePng(
    renderSvg(content, artwork.VISIBLE_VIEW_BOX, 1024).removeAlpha(),
    IOS_ICON,
  );
}

async function writeSplashScreens(): Promise<void> {
  await writePng(
    renderSvg(artwork.ROUND_ICON, artwork.VISIBLE_VIEW_BOX, 1024),
    SPLASH_LOGO,
  );
  execFileSync(
    'react-native-bootsplash',
    [
      'generate',
      SPLASH_LOGO,
      '--platforms=android,ios',
      '--background=0A4A5E',
      '--logo-width=132',
      `--assets-output=${path.dirname(SPLASH_LOGO)}`,
    ],
    { stdio: 'inherit' },
  );
}

async function generateIcons(): Promise<void> {
  for (const [density, scale] of Object.entries(DENSITY_SCALES)) {
    await writeAndroidIcons(density, scale);
  }
  await writeIosIcon();
  await writeSplashScreens();
}

void generateIcons();
