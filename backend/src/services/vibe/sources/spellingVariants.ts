// The nine Brahmic scripts share one layout, so an offset within a block names the same letter in each.
const BRAHMIC_CHARACTER = /[\u0900-\u0d7f]/g;
const BLOCK_SIZE = 0x80;
const NUKTA_OFFSET = 0x3c;

const FOLDED_OFFSETS = new Map([
  [0x01, 0x02], // candrabindu, anusvara
  [0x08, 0x07], // long and short i
  [0x0a, 0x09], // long and short u
  [0x0e, 0x0f], // short and long e
  [0x12, 0x13], // short and long o
  [0x40, 0x3f], // the same four pairs as vowel signs
  [0x42, 0x41],
  [0x46, 0x47],
  [0x4a, 0x4b],
]);

/** Removes the differences between common spellings of one word, such as दिवाली and दीवाली, or फ़ोन and फोन. */
export function foldSpellingVariants(text: string): string {
  return text.normalize('NFD').replace(BRAHMIC_CHARACTER, (character) => {
    const codePoint = character.charCodeAt(0);
    const offset = codePoint % BLOCK_SIZE;
    if (offset === NUKTA_OFFSET) return '';
    return String.fromCharCode(codePoint - offset + (FOLDED_OFFSETS.get(offset) ?? offset));
  });
}
