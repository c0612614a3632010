const INDIAN_SCRIPT_CHARACTER = /[\u0900-\u0D7F\u0600-\u06FF]/;
const FIRST_LETTER = /\p{L}/u;
const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFF]/;
const LEFT_TO_RIGHT_MARK = '\u200E';
const RIGHT_TO_LEFT_MARK = '\u200F';

/** True when `text` holds the script of any of the 13 Indian languages, Urdu included. */
export function containsIndianScript(text: string): boolean {
  return INDIAN_SCRIPT_CHARACTER.test(text);
}

/** The direction of the first letter, or undefined when `text` has no letter. */
export function isRightToLeftText(text: string): boolean | undefined {
  const firstLetter = FIRST_LETTER.exec(text)?.[0];
  return firstLetter === undefined ? undefined : RIGHT_TO_LEFT_CHARACTER.test(firstLetter);
}

/** Splits `text` at each line break where the direction changes. Lines with no letter stay with the run before. */
export function splitByDirection(text: string): string[] {
  const runs: { lines: string[]; isRightToLeft: boolean | undefined }[] = [];
  for (const line of text.split('\n')) {
    const isRightToLeft = isRightToLeftText(line);
    const run = runs.at(-1);
    if (run && (isRightToLeft === undefined || isRightToLeft === run.isRightToLeft)) run.lines.push(line);
    else runs.push({ lines: [line], isRightToLeft });
  }
  return runs.map((run) => run.lines.join('\n'));
}

/** Keeps `text` from reordering the text around it, as an Urdu name in an English sentence would. */
export function isolateText(text: string): string {
  return `\u2068${text}\u2069`;
}

/**
 * A paragraph takes its direction from its first letter, which reorders an Urdu sentence that starts with "AI" or
 * with a name in Latin letters. A leading direction mark overrides that letter.
 */
export function forceTextDirection(text: string, isRightToLeft: boolean): string {
  if ((isRightToLeftText(text) ?? isRightToLeft) === isRightToLeft) return text;
  return (isRightToLeft ? RIGHT_TO_LEFT_MARK : LEFT_TO_RIGHT_MARK) + text;
}

export function formatHandle(handle: string): string {
  return isolateText(`@${handle}`);
}

export function formatHashtag(hashtag: string): string {
  return isolateText(`#${hashtag}`);
}
