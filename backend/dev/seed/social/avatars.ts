import sharp from 'sharp';
import { createServerPhoto } from '../../../src/services/media/media.service';
import { setAvatar } from '../../../src/services/profiles/avatar.service';
import type { SeedHandle } from '../people';
import type { SeedContext } from '../seedContext';

const BACK_HAIR_SHAPES = {
  long: '<path d="M27 44a23 25 0 0 1 46 0l3 36H24z"/>',
  bun: '<circle cx="50" cy="17" r="9"/><ellipse cx="50" cy="42" rx="21" ry="22"/>',
  short: '<ellipse cx="50" cy="37" rx="20" ry="18"/>',
};

interface Portrait {
  handle: SeedHandle;
  hairStyle: keyof typeof BACK_HAIR_SHAPES;
  backgroundColor: string;
  skinColor: string;
  clothingColor: string;
}

// prettier-ignore
const PORTRAITS: Portrait[] = [
  { handle: 'kavya', hairStyle: 'long', backgroundColor: '#F9E2A6', skinColor: '#B97A50', clothingColor: '#2D7661' },
  { handle: 'arjun_rao', hairStyle: 'short', backgroundColor: '#CDE5F2', skinColor: '#A96B44', clothingColor: '#D9573B' },
  { handle: 'ira_sen', hairStyle: 'bun', backgroundColor: '#DDD6F7', skinColor: '#D39B72', clothingColor: '#303A84' },
  { handle: 'priya_das', hairStyle: 'bun', backgroundColor: '#F7D3DF', skinColor: '#B5774D', clothingColor: '#A62D52' },
  { handle: 'vikram', hairStyle: 'short', backgroundColor: '#D7E8CF', skinColor: '#935B38', clothingColor: '#E0A030' },
];

function drawPortrait({ hairStyle, backgroundColor, skinColor, clothingColor }: Portrait): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400" viewBox="0 0 100 100" fill="#2A1B24">
    <rect width="100" height="100" fill="${backgroundColor}"/>
    ${BACK_HAIR_SHAPES[hairStyle]}
    <ellipse cx="50" cy="102" rx="35" ry="29" fill="${clothingColor}"/>
    <rect x="42.5" y="58" width="15" height="23" rx="7.5" fill="${skinColor}"/>
    <ellipse cx="50" cy="46" rx="17.5" ry="21" fill="${skinColor}"/>
    <path d="M31 43q-1-21 19-21t19 21q-8-4-12-11-9 9-26 11z"/>
    <circle cx="43" cy="47" r="1.7"/><circle cx="57" cy="47" r="1.7"/>
    <path d="M44.5 56q5.5 5 11 0" fill="none" stroke="#2A1B24" stroke-width="1.5" stroke-linecap="round"/>
  </svg>`;
  return sharp(Buffer.from(svg)).png().toBuffer();
}

export async function seedAvatars({ context, userIds }: SeedContext): Promise<void> {
  for (const portrait of PORTRAITS) {
    const userId = userIds[portrait.handle];
    const bytes = await drawPortrait(portrait);
    const { key } = await createServerPhoto(context, userId, { bytes, aiGenerated: false });
    await setAvatar(context, userId, key);
  }
}
