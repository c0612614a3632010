import { STORY_TONES, STORY_TRADITIONS } from '@saanjh/contracts/studio/stories';
import {
  TONE_DESCRIPTIONS,
  TRADITION_DESCRIPTIONS,
  WORD_COUNTS,
  type StoryInput,
} from '../../../../src/services/studio/story.prompt';
import { capitalizeFirstLetter } from '../../language/sentenceCase';
import { parseLanguage } from '../vibe/phrases/phrasebook';
import { PARAGRAPHS, SETTINGS, TONE_LINES } from './englishStory';
import { SHORT_TALES } from './shortTales';

const ARTICLE = /^(an?|the) /i;

function fillTemplate(template: string, values: Record<string, string>): string {
  return template.replace(/\{(\w+)\}/g, (placeholder, name: string) => values[name] ?? placeholder);
}

function introduceCharacter(character: string): string {
  return character.replace(ARTICLE, (article) => article.toLowerCase());
}

function writeEnglishStory({ tradition, theme, characters, tone, wordCount }: StoryInput): string {
  const setting = SETTINGS[STORY_TRADITIONS.find((id) => TRADITION_DESCRIPTIONS[id] === tradition) ?? 'folk'];
  const toneLine = TONE_LINES[STORY_TONES.find((id) => TONE_DESCRIPTIONS[id] === tone) ?? 'gentle'];
  const [heroIntroduction = setting.hero, friendIntroduction = setting.friend, ...others] =
    characters.map(introduceCharacter);
  const hero = heroIntroduction.replace(ARTICLE, 'the ');
  const friend = friendIntroduction.replace(ARTICLE, 'the ');
  const paragraphs = PARAGRAPHS.filter(([length]) => WORD_COUNTS[length] <= wordCount).map(
    ([, paragraph]) => paragraph,
  );
  return fillTemplate([`# ${setting.title}`, ...paragraphs].join('\n\n'), {
    ...setting,
    hero,
    friend,
    Hero: capitalizeFirstLetter(hero),
    Friend: capitalizeFirstLetter(friend),
    heroIntroduction,
    friendIntroduction,
    toneLine: fillTemplate(toneLine, { friend }),
    otherCharacters:
      others.length > 0 ? ` On the bank, cheering loudest of all, stood ${others.join(' and ')}.` : '',
    themeLine: theme ? `Ask there for a story about “${theme}”, and this is the one you will hear. ` : '',
  });
}

/** Fills one plot with the requested tradition, characters, tone and length. */
export function writeStory(input: StoryInput): string {
  const language = parseLanguage(input.language);
  if (language === 'en') return writeEnglishStory(input);
  const tale = SHORT_TALES[language];
  const [hero = tale.hero, friend = tale.friend] = input.characters;
  return fillTemplate(tale.lines.join('\n\n'), { hero, friend });
}
