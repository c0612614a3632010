import type { StoryLength, StoryTone, StoryTradition } from '@saanjh/contracts/studio/stories';

export interface StorySetting {
  title: string;
  place: string;
  hero: string;
  friend: string;
  moral: string;
}

export const SETTINGS: Record<StoryTradition, StorySetting> = {
  ramayana: {
    title: 'The Spring at Chitrakuta',
    place: 'in the forest of Chitrakuta, where Rama had once built a hut of leaves',
    hero: 'a small squirrel',
    friend: 'an old vulture',
    moral: 'No help is too small, if it is all that one has to give.',
  },
  mahabharata: {
    title: 'What the Well Asked',
    place: 'on the road to Hastinapura, in the last year of the Pandavas’ exile',
    hero: 'a charioteer’s daughter',
    friend: 'an old archer',
    moral: 'Duty is seldom the louder of two voices.',
  },
  panchatantra: {
    title: 'The Stone and the Spring',
    place: 'under a banyan so wide that it had its own weather',
    hero: 'a young crow',
    friend: 'a tortoise',
    moral: 'What strength cannot lift, wit and a friend can move.',
  },
  jataka: {
    title: 'The Last Mouthful',
    place: 'in a deer park near Varanasi, when Brahmadatta was king',
    hero: 'a golden deer',
    friend: 'a woodpecker',
    moral: 'What is given away is the only thing that is never lost.',
  },
  sangam: {
    title: 'When the Kurinji Bloomed',
    place: 'in the high hills, where the kurinji flowers once in twelve years',
    hero: 'a millet guard',
    friend: 'a wandering bard',
    moral: 'Like rain on red earth, two lives once mingled cannot be parted.',
  },
  sufi: {
    title: 'The Empty Bowl',
    place: 'beside a shrine at the desert’s edge, where one lamp was always lit',
    hero: 'a young seeker',
    friend: 'a water carrier',
    moral: 'The thirsty look for water, and all the while the water is looking for them.',
  },
  folk: {
    title: 'The Year the Rain Was Late',
    place: 'in a village with one well, two tamarind trees and a great many opinions',
    hero: 'a potter’s daughter',
    friend: 'a stubborn goat',
    moral: 'A village is only people who have carried water for each other.',
  },
};

export const TONE_LINES: Record<StoryTone, string> = {
  gentle: '“We will go slowly,” said {friend}, “and we will go together.”',
  playful: '“I am coming too,” said {friend}. “Somebody must be there to say I told you so.”',
  heroic:
    '“No one has come back from that hill,” said {friend}, and stood up anyway. “So we shall be the first.”',
  devotional: '“Then let each step be a prayer,” said {friend}, and lit a small clay lamp for the road.',
};

/** Each paragraph, with the shortest story that includes it. */
export const PARAGRAPHS: [StoryLength, string][] = [
  [
    'short',
    'Long ago, {place}, there lived {heroIntroduction}. That year the rain did not come. The stream shrank to a thread, and then to a line of warm white stones.',
  ],
  [
    'medium',
    'Everyone had a plan, and every plan was for someone else to carry out. The elders met each evening and agreed that it was very dry. {Hero} listened, and kept looking at the hill where the stream began.',
  ],
  [
    'short',
    'One dawn {hero} went to find {friendIntroduction}. “Water does not simply leave,” said {hero}. “Something is keeping it.” {toneLine}',
  ],
  [
    'long',
    'They passed fields cracked like old pots, and a pond where a heron still stood out of habit. At noon they shared the shade of one thorn bush. At night they counted stars, so as not to count how little water was left.',
  ],
  [
    'medium',
    'Halfway up they met a line of ants, too weak to carry their own eggs. One mouthful remained in the gourd. {Hero} looked at it for a long moment, and then tipped it out on a leaf. {Friend} said nothing, and walked a little closer after that.',
  ],
  [
    'long',
    'Near the top the path divided. One way was broad and smooth; the other was all thorns, but a single green fern grew beside it. “Roads tell you where people have gone,” said {friend}. “Ferns tell you where the water is.” They took the thorns.',
  ],
  [
    'short',
    'At the top they found it: a great stone had rolled across the mouth of the spring. They pushed until the sun went down, and it did not move by the width of a seed. Then {hero} sat very still, and noticed that the earth beneath it was soft.',
  ],
  [
    'long',
    '“We could go home,” said {friend} in the dark. “No one would blame us.” {Hero} thought of the empty pots lined up at every door. “No one would,” {hero} agreed, and did not get up to leave.',
  ],
  [
    'medium',
    'When the moon rose, the ground seemed to be moving. It was the ants, thousands of them, with all their cousins. “You gave us a lake,” said the smallest. “Show us where to dig.”',
  ],
  [
    'short',
    'All night they dug, one pinch of earth at a time. Just before morning the stone sighed, leaned, and rolled away by its own weight. The water came out laughing, and reached home before they did.{otherCharacters}',
  ],
  [
    'long',
    'Afterwards the story grew, as stories do. Some said the stone was as big as an elephant, and some said it was two. {Hero} never argued, but each evening left a little water on a leaf beside the path.',
  ],
  ['short', '{themeLine}And the old ones still end the tale this way: {moral}'],
];
