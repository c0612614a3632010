import type { StoryTradition } from '@saanjh/contracts/studio/stories';
import type { LandscapePalette } from './colors';

/** `custom` is a story on a theme of the member's own. */
export type StorySceneName = StoryTradition | 'custom';

/** The same in every theme. The nearest ridge's colour also draws the silhouettes. */
// prettier-ignore
export const STORY_PALETTES: Record<StorySceneName, LandscapePalette> = {
  ramayana: { sky: ['#E9703A', '#F8A854', '#FFDB94'], sun: '#FFF6D8', ridges: ['#E58F4B', '#B85A32', '#5E2418'] },
  panchatantra: { sky: ['#5FB4DD', '#A9DDE0', '#E9F3CC'], sun: '#FFFDEB', ridges: ['#8CC7A1', '#449873', '#14453A'] },
  mahabharata: { sky: ['#2B1650', '#8E2A57', '#F0794F'], sun: '#FFDDA1', ridges: ['#A63E55', '#63234B', '#220D2B'] },
  jataka: { sky: ['#B98BD6', '#F4AFC0', '#FFE3C2'], sun: '#FFFAF0', ridges: ['#D49BC4', '#9A6CB0', '#40275F'] },
  sangam: { sky: ['#1E7FA6', '#7CC9C8', '#FFE2A8'], sun: '#FFF8DE', ridges: ['#3FA3B0', '#1D7593', '#0A2F48'] },
  sufi: { sky: ['#0E1646', '#2B3A94', '#7F7DD4'], sun: '#FFF3D2', ridges: ['#5560B5', '#333C8C', '#0E1236'] },
  folk: { sky: ['#E2557B', '#F98F73', '#FFD98A'], sun: '#FFF7DC', ridges: ['#E9B447', '#A38A2C', '#3F3214'] },
  custom: { sky: ['#5B3FB0', '#C763A0', '#FFB683'], sun: '#FFF1DA', ridges: ['#B1609F', '#723F8F', '#2A1A4D'] },
};
