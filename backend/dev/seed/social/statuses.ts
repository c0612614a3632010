import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@saanjh/contracts/durations';
import { newStatusSchema, type NewStatusInput } from '@saanjh/contracts/social/statuses';
import { createServerPhoto } from '../../../src/services/media/media.service';
import { markStatusViewed } from '../../../src/services/statuses/statusReading.service';
import { createStatus } from '../../../src/services/statuses/statusWriting.service';
import { drawLandscape } from '../../illustrations';
import type { SeedHandle } from '../people';
import { rewindClock, type SeedContext } from '../seedContext';

const PHOTO_SIZE = { width: 720, height: 1280 };

interface SeedStatus extends Omit<NewStatusInput, 'id' | 'photo'> {
  author: SeedHandle;
  ageHours: number;
  /** Drawn as the photo, and used as its alt text. */
  scene?: string;
  viewers?: SeedHandle[];
}

// prettier-ignore
const STATUSES: SeedStatus[] = [
  { author: 'meera', ageHours: 1400, kind: 'photo', scene: 'A full moon over the ridges at night', highlightTitle: 'Nights', viewers: ['ira_sen', 'zoya'] },
  { author: 'meera', ageHours: 900, kind: 'photo', scene: 'Green hills above Chikmagalur', text: 'Worth the 4 am bus.', highlightTitle: 'Hills', viewers: ['kavya'] },
  { author: 'meera', ageHours: 400, kind: 'photo', scene: 'Golden light on the boulders of Hampi', text: 'Matanga, just before six.', highlightTitle: 'Hampi', viewers: ['arjun_rao', 'kavya', 'zoya', 'devshah'] },
  { author: 'kavya', ageHours: 700, kind: 'photo', scene: 'Monsoon clouds over the backwaters', text: 'The ferry home.', highlightTitle: 'Rains' },
  { author: 'arjun_rao', ageHours: 500, kind: 'text', text: 'First full marathon. 4:12:09.', background: 'ember', highlightTitle: '42 km' },
  { author: 'devshah', ageHours: 9, kind: 'text', text: 'आज की चाय छत पर। सब आ जाओ।', background: 'ember', viewers: ['meera'] },
  { author: 'sana_01', ageHours: 7, kind: 'quote', text: 'ہزاروں خواہشیں ایسی کہ ہر خواہش پہ دم نکلے', attribution: 'مرزا غالب', background: 'night' },
  { author: 'karthik', ageHours: 6, kind: 'text', text: 'இன்று கடல் அமைதியாக இருக்கிறது. நானும்.', background: 'ocean' },
  { author: 'zoya', ageHours: 5, kind: 'quote', text: 'Begin again, as many times as it takes.', attribution: 'My grandmother' },
  { author: 'kavya', ageHours: 4, kind: 'photo', scene: 'Tea gardens in Munnar', text: 'No signal, no complaints.', highlightTitle: 'Munnar' },
  { author: 'kavya', ageHours: 3, kind: 'text', text: 'Got the window seat. Nine hours of looking out.', background: 'forest' },
  { author: 'arjun_rao', ageHours: 2, kind: 'photo', scene: 'Sunrise over the lake', text: '12 km before the city woke up.' },
  { author: 'arjun_rao', ageHours: 1, kind: 'text', text: 'Sunday, 6 am, the lake gate. Slow runners especially welcome.', background: 'berry' },
];

export async function seedStatuses(seedContext: SeedContext): Promise<void> {
  const { context, userIds } = seedContext;

  async function createPhoto(authorId: string, scene: string): Promise<NewStatusInput['photo']> {
    const bytes = await drawLandscape(scene, PHOTO_SIZE);
    const { key } = await createServerPhoto(context, authorId, { bytes, aiGenerated: false });
    return { key, altText: scene };
  }

  for (const { author, ageHours, scene, viewers = [], ...content } of STATUSES) {
    rewindClock(seedContext, ageHours * HOUR_MS);
    const newStatus = newStatusSchema.parse({
      ...content,
      id: randomUUID(),
      photo: scene && (await createPhoto(userIds[author], scene)),
      highlighted: content.highlightTitle !== undefined,
      // The longest duration, so that a development database keeps its rings for a week.
      durationHours: 168,
    });
    await createStatus(context, userIds[author], newStatus);
    await Promise.all(viewers.map((viewer) => markStatusViewed(context, userIds[viewer], newStatus.id)));
  }
}
