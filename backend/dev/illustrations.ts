import sharp from 'sharp';
import { createRandomGenerator } from './seededRandom';

interface Palette {
  keywords: RegExp;
  sky: [string, string, string];
  sun: string;
  ridges: [string, string, string, string];
}

// prettier-ignore
const PALETTES = {
  night: { keywords: /night|moon|star|indigo/i, sky: ['#101A4A', '#34449B', '#8A83C4'], sun: '#FFF6DC', ridges: ['#4A55A5', '#303A84', '#1F275E', '#11163A'] },
  monsoon: { keywords: /rain|monsoon|storm|mist|cloud/i, sky: ['#5F7FA3', '#A9C4D4', '#E6EFEA'], sun: '#FFFFFF', ridges: ['#87A9B4', '#5B8A96', '#376673', '#1C3F4C'] },
  desert: { keywords: /desert|gold|sand|amber|hampi/i, sky: ['#F08A45', '#FFBE68', '#FFEDBE'], sun: '#FFFBF0', ridges: ['#EFA561', '#D47A46', '#A85130', '#6E3020'] },
  meadow: { keywords: /green|forest|meadow|tea|hill/i, sky: ['#7CC4E8', '#C4E7EA', '#F7F1D5'], sun: '#FFFFFF', ridges: ['#8FC3A5', '#55A081', '#2D7661', '#184C47'] },
  dawn: { keywords: /dawn|morning|sunrise|pink|rose/i, sky: ['#EBA6BF', '#FBD0D0', '#FFEBDC'], sun: '#FFFFFF', ridges: ['#C79BC5', '#9B78B6', '#6B5897', '#433A6E'] },
  dusk: { keywords: /dusk|evening|sunset/i, sky: ['#6A44A0', '#F2705B', '#FFC78A'], sun: '#FFF3D6', ridges: ['#C2566B', '#803F79', '#4B2C66', '#281A45'] },
} satisfies Record<string, Palette>;

const WATER_KEYWORDS = /lake|river|sea|coast|beach|water|boat/i;

export interface IllustrationSize {
  width: number;
  height: number;
}

function drawRidge(getRandom: () => number, { width, height }: IllustrationSize, baseline: number): string {
  const segmentWidth = width / 3;
  // Peaks and valleys alternate, so that no ridge comes out flat.
  let direction = getRandom() < 0.5 ? -1 : 1;
  function getRidgeY(): number {
    direction = -direction;
    return height * (baseline + direction * (0.015 + getRandom() * 0.06));
  }
  let y = getRidgeY();
  let path = `M0 ${height} V${y}`;
  for (let x = 0; x < width;) {
    const nextX = x + segmentWidth * (0.7 + getRandom() * 0.6);
    const nextY = getRidgeY();
    path += ` C${(x + nextX) / 2} ${y} ${(x + nextX) / 2} ${nextY} ${nextX} ${nextY}`;
    [x, y] = [nextX, nextY];
  }
  return `${path} V${height} Z`;
}

function drawWater({ width, height }: IllustrationSize, palette: Palette, sunX: number): string {
  const reflections = [0.2, 0.15, 0.1, 0.05].map(
    (share, index) =>
      `<rect x="${sunX - (width * share) / 2}" y="${height * (0.78 + index * 0.045)}" width="${width * share}" height="${height / 90}" rx="${height / 180}" fill="${palette.sun}" opacity="0.7"/>`,
  );
  return `<rect y="${height * 0.74}" width="${width}" height="${height * 0.26}" fill="url(#water)"/>${reflections.join('')}`;
}

/** Draws a landscape as a JPEG. Words in `description` choose its palette; the whole text seeds its shapes. */
export function drawLandscape(
  description: string,
  size: IllustrationSize = { width: 1200, height: 900 },
): Promise<Buffer> {
  const getRandom = createRandomGenerator(description);
  const palettes: Palette[] = Object.values(PALETTES);
  const palette =
    palettes.find(({ keywords }) => keywords.test(description)) ??
    palettes[Math.floor(getRandom() * palettes.length)] ??
    PALETTES.dusk;
  const { width, height } = size;
  const sun = {
    x: width * (0.3 + getRandom() * 0.4),
    y: height * (0.3 + getRandom() * 0.12),
    radius: Math.min(width, height) * 0.11,
  };
  const ridges = palette.ridges.map(
    (color, index) => `<path d="${drawRidge(getRandom, size, 0.52 + index * 0.125)}" fill="${color}"/>`,
  );
  const skyStops = palette.sky.map((color, index) => `<stop offset="${index * 0.3}" stop-color="${color}"/>`);

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <linearGradient id="sky" x2="0" y2="1">${skyStops.join('')}</linearGradient>
    <linearGradient id="water" x2="0" y2="1"><stop stop-color="${palette.sky[1]}"/><stop offset="1" stop-color="${palette.ridges[2]}"/></linearGradient>
    <rect width="${width}" height="${height}" fill="url(#sky)"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="${sun.radius * 1.65}" fill="${palette.sun}" opacity="0.2"/>
    <circle cx="${sun.x}" cy="${sun.y}" r="${sun.radius}" fill="${palette.sun}"/>
    ${ridges.join('')}
    ${WATER_KEYWORDS.test(description) ? drawWater(size, palette, sun.x) : ''}
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 88 }).toBuffer();
}
