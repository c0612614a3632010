import type {
  MemoryInput,
  PersonalFacts,
} from '../../../../src/services/vibe/prompts/extractMemories.prompt';
import { splitSentences } from '../../../../src/services/vibe/sources/sentences';
import { capitalizeFirstLetter } from '../../language/sentenceCase';

const REMEMBER_REQUEST =
  /^(?:please )?(?:remember|note|keep in mind|याद रखना|याद रखो|yaad rakhna)(?: that| कि| ki)?[:,]? (?!(?:that|this|it)\W*$)/i;
// A member has one of each, so a new fact replaces the old one.
const SINGLE_VALUED_FACT = /^(Lives in|Works|Name is|Birthday is)/;

const FACT_RULES: [pattern: RegExp, replacement: string][] = [
  [
    /^I(?: am|['’]m) ((?:an? (?!bit|little)|allergic|training|learning|preparing|studying|from|vegetarian|vegan).*)/i,
    'Is $1',
  ],
  [/^I (live|work|love|like|prefer|enjoy|hate|play|speak) (.+)/i, '$1s $2'],
  [/^I (?:have )?moved to (.+)/i, 'Lives in $1'],
  [/^I have ((?:an?|two|three) (?:dog|cat|son|daughter|sister|brother|kid|child).*)/i, 'Has $1'],
  [/^I (?:don['’]t|do not) (eat|drink|like) (.+)/i, 'Does not $1 $2'],
  [/^My ((?:name|birthday|goal|favou?rite \w+|\w+['’]s name) is .+)/i, '$1'],
  [/^(मैं .*(?:रहत[ाी]|शाकाहारी|करत[ाी]) हूँ|मुझे .+ पसंद है|எனக்கு .+ பிடிக்கும்)$/, '$1'],
];

export function findFacts(message: string): string[] {
  return splitSentences(message).flatMap((sentence) => {
    const statement = sentence.replace(REMEMBER_REQUEST, '').replace(/[.!?।]+$/, '');
    const facts = statement.split(/,? (?:and|but|so) (?=I\b|my\b)|, /i).flatMap((clause) => {
      const rule = FACT_RULES.find(([pattern]) => pattern.test(clause));
      return rule ? [clause.replace(...rule)] : [];
    });
    return (facts.length === 0 && REMEMBER_REQUEST.test(sentence) ? [statement] : facts).map(
      capitalizeFirstLetter,
    );
  });
}

export function extractFacts({ message, knownFacts }: MemoryInput): PersonalFacts {
  const facts = findFacts(message).map((text) => {
    const prefix = SINGLE_VALUED_FACT.exec(text)?.[0];
    const replacedFact = knownFacts.find(([, knownText]) => prefix && knownText.startsWith(prefix));
    return { text, replacedIndex: replacedFact?.[0] ?? null };
  });
  return { facts };
}
