import { normalizeSearchText } from '../searchText';

/** A hashtag or a link in a post. `start` and `end` are UTF-16 offsets; a hashtag's `value` has no `#`. */
export interface TextEntity {
  type: 'hashtag' | 'link';
  value: string;
  start: number;
  end: number;
}

/** In UTF-16 code units. It bounds the size of an index key. */
export const MAX_HASHTAG_LENGTH = 100;

// The punctuation that Hebrew, Japanese, Tibetan and Catalan use inside a word, and the two joiners.
const WORD_CONNECTORS = String.raw`_\u05be\u05f3\u05f4\u3003\u301c\u30fb\uff5e\u0f0b\u0f0c\u00b7\u200c\u200d`;
const HASHTAG_CHARACTERS = String.raw`\p{L}\p{M}\p{Nd}${WORD_CONNECTORS}`;
// A variation selector is a mark, but it ends an emoji and not a word.
const HASHTAG_BOUNDARY = String.raw`(?<=^|[\ufe0e\ufe0f]|[^&${HASHTAG_CHARACTERS}])`;
const KEYCAP_SUFFIX = String.raw`[\ufe0f\u20e3]`;
const HASHTAG = `${HASHTAG_BOUNDARY}[#＃](?!${KEYCAP_SUFFIX}|https?://)[${HASHTAG_CHARACTERS}]+`;

// Without a scheme, a link needs a path: "Done.Thanks" is not an address.
const LINK_START = String.raw`(?:https?://|(?<![\w@.-])(?:[a-z0-9-]{1,63}\.){1,8}[a-z]{2,24}/)`;
// A link does not end in punctuation, and holds parentheses only in pairs.
const LINK_SEGMENT = String.raw`(?:\([^\s<>"()]*\)|[^\s<>".,;:!?'’”()\]।۔])`;
const LINK = String.raw`${LINK_START}(?:[.,;:!?'\]]*${LINK_SEGMENT})+`;

const ENTITY_PATTERN = new RegExp(`(${LINK})|${HASHTAG}`, 'giu');

function isValidHashtag(hashtag: string): boolean {
  return /\p{L}/u.test(hashtag) && normalizeSearchText(hashtag).length <= MAX_HASHTAG_LENGTH;
}

export function findTextEntities(text: string): TextEntity[] {
  return [...text.matchAll(ENTITY_PATTERN)].flatMap((match): TextEntity[] => {
    const [matchedText, link] = match;
    const range = { start: match.index, end: match.index + matchedText.length };
    if (link) return [{ type: 'link', value: /^https?:/i.test(link) ? link : `https://${link}`, ...range }];
    const hashtag = matchedText.slice(1);
    return isValidHashtag(hashtag) ? [{ type: 'hashtag', value: hashtag, ...range }] : [];
  });
}

/** The distinct hashtags of `text`, normalized. */
export function extractHashtags(text: string): string[] {
  const hashtags = findTextEntities(text).filter((entity) => entity.type === 'hashtag');
  return [...new Set(hashtags.map((hashtag) => normalizeSearchText(hashtag.value)))];
}
