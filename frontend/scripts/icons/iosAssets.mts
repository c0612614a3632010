import sharp from 'sharp';
import tinycolor from 'tinycolor2';
import { getIosIconName } from '../../src/platform/native/appIconNames';
import themes from '../../src/theme/themes.json';
import { writeProjectFile } from '../projectFiles.mjs';
import {
  getGradientStops,
  MARK_PATH,
  ROUNDED_TILE_PATH,
  SPLASH_LOGO_SIZE,
  SPLASH_THEMES,
  SQUARE_TILE_PATH,
  TILE_SIZE,
  type Theme,
} from './artwork.mjs';

const CATALOG_DIRECTORY = 'ios/Saanjh/Images.xcassets';
/** Xcode derives every other size from this one. */
const ICON_SIZE_PX = 1024;

function writeContents(assetDirectory: string, contents: object): void {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  writeProjectFile(`${assetDirectory}/Contents.json`, `${json}\n`);
}

function renderTile(theme: Theme, tilePath: string, sizePx: number): ReturnType<typeof sharp> {
  const stops = getGradientStops(theme).map(
    ({ offset, color }) => `<stop offset="${offset}" stop-color="${color}" />`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${TILE_SIZE} ${TILE_SIZE}">
    <linearGradient id="background" x1="0" y1="1" x2="0" y2="0">${stops.join('')}</linearGradient>
    <path d="${tilePath}" fill="url(#background)" />
    <path d="${MARK_PATH}" fill="#FFFFFF" />
  </svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9, adaptiveFiltering: true });
}

async function writeAppIcon(theme: Theme): Promise<void> {
  const assetDirectory = `${CATALOG_DIRECTORY}/${getIosIconName(theme.id)}.appiconset`;
  // The App Store rejects an icon with an alpha channel.
  const png = await renderTile(theme, SQUARE_TILE_PATH, ICON_SIZE_PX).removeAlpha().toBuffer();
  writeProjectFile(`${assetDirectory}/icon.png`, png);
  const size = `${ICON_SIZE_PX}x${ICON_SIZE_PX}`;
  writeContents(assetDirectory, {
    images: [{ filename: 'icon.png', idiom: 'universal', platform: 'ios', size }],
  });
}

async function writeSplashLogo(): Promise<void> {
  const assetDirectory = `${CATALOG_DIRECTORY}/SplashLogo.imageset`;
  const images = [];
  for (const scale of [2, 3]) {
    const filename = `logo@${scale}x.png`;
    const png = await renderTile(SPLASH_THEMES.light, ROUNDED_TILE_PATH, SPLASH_LOGO_SIZE * scale).toBuffer();
    writeProjectFile(`${assetDirectory}/${filename}`, png);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  writeContents(assetDirectory, { images });
}

function createBackgroundEntry(theme: Theme): object {
  const { r, g, b } = tinycolor(theme.colors.background).toRgb();
  const [red, green, blue] = [r, g, b].map((channel) => (channel / 255).toFixed(3));
  return {
    idiom: 'universal',
    color: { 'color-space': 'srgb', components: { red, green, blue, alpha: '1.000' } },
  };
}

export async function writeIosAssets(): Promise<void> {
  await Promise.all([...themes.map(writeAppIcon), writeSplashLogo()]);
  writeContents(`${CATALOG_DIRECTORY}/SplashBackground.colorset`, {
    colors: [
      createBackgroundEntry(SPLASH_THEMES.light),
      {
        ...createBackgroundEntry(SPLASH_THEMES.dark),
        appearances: [{ appearance: 'luminosity', value: 'dark' }],
      },
    ],
  });
}
