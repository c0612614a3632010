import type { Context } from '../../src/context';
import { updateAccount } from '../../src/services/account/account.service';
import { signInTestLogin } from '../testLogins';

/** Fictional members, by handle. Meera is the account with history. */
const PEOPLE = {
  meera: { displayName: 'Meera Iyer', bio: 'Slow runner, fast reader. Bengaluru.' },
  arjun_rao: { displayName: 'Arjun Rao', bio: 'Up before the sun, mostly to run.' },
  kavya: { displayName: 'Kavya Nair', bio: 'Hills, trains and window seats. Kochi.' },
  devshah: { displayName: 'Dev Shah', bio: 'Chai first. अहमदाबाद से।' },
  zoya: { displayName: 'Zoya Khan', bio: 'Architect. I collect doorways.' },
  ira_sen: { displayName: 'Ira Sen', bio: 'Letters, night skies and old Kolkata.' },
  priya_menon: { displayName: 'Priya Menon', bio: 'Teaches maths, bakes on Sundays.' },
  priya_das: { displayName: 'Priya Das', bio: 'Odissi dancer in Bhubaneswar.' },
  karthik: { displayName: 'கார்த்திக் ராஜா', bio: 'சென்னை. கடலும் கவிதையும்.' },
  sana_01: { displayName: 'ثنا', bio: 'لکھنؤ سے۔ شاعری اور چائے۔' },
  harleen: { displayName: 'Harleen Kaur', bio: 'Mustard fields and long drives.' },
  vikram: { displayName: 'Vikram Reddy', bio: 'Weekend cook in Hyderabad.' },
  anjali: { displayName: 'अंजली देशपांडे', bio: 'पुणे. पुस्तकं, पाऊस आणि सह्याद्री.' },
};

export type SeedHandle = keyof typeof PEOPLE;

export async function seedPeople(context: Context): Promise<Record<SeedHandle, string>> {
  const entries: [handle: string, userId: string][] = [];
  for (const [handle, { displayName, bio }] of Object.entries(PEOPLE)) {
    const { userId } = await signInTestLogin(context, { handle, displayName });
    await updateAccount(context, userId, { bio });
    entries.push([handle, userId]);
  }
  return Object.fromEntries(entries) as Record<SeedHandle, string>;
}
