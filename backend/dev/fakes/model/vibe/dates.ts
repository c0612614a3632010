import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  getWeekRange,
  getWeekStart,
  type DateRange,
} from '@saanjh/contracts/journal/calendarDays';
import * as chrono from 'chrono-node/en';
import dayjs from 'dayjs';
import type { ModelDraft } from '../../../../src/services/vibe/prompts/draftAction.prompt';

const DELAY =
  /\b(?:(?:in|after) (\d+|an?|one|two|three) (hour|minute)s?|(\d+|an?|one|two|three) (hour|minute)s? (?:from now|later|ahead))\b/i;
const NUMBER_WORDS: Record<string, number> = { a: 1, an: 1, one: 1, two: 2, three: 3 };
const DELIVERY_WORDS =
  /[,\s]*\b(?:(?:and |to be |to |that |which )?(?:arriv|deliver|open|send it|schedule it)\w*(?: it)?\s*)?(?:(?:on|for|at|by)\s*)?$/i;
const MESSAGE_BODY = /\b(?:saying|telling|to say|that (?!arriv))[\s\S]*|:\s[\s\S]*/i;

export type DeliveryFields = Pick<ModelDraft, 'delayMinutes' | 'deliveryDate' | 'deliveryTime'>;
export const NO_DELIVERY_TIME: DeliveryFields = {
  delayMinutes: null,
  deliveryDate: null,
  deliveryTime: null,
};

/** chrono works in the process's time zone, so the member's wall clock is given to it as a time in that zone. */
function parseWallClock(localTime: string): Date {
  return dayjs(localTime.slice(0, 'YYYY-MM-DD HH:mm'.length)).toDate();
}

/** A date inside the letter's own words counts only when no other says when it arrives. */
function findDeliveryPhrase(text: string, now?: Date): chrono.ParsedResult | undefined {
  const findPhrases = (part: string): chrono.ParsedResult[] =>
    chrono.GB.parse(part, now, { forwardDate: true });
  return findPhrases(text.replace(MESSAGE_BODY, ''))[0] ?? findPhrases(text).at(-1);
}

export function removeDeliveryPhrase(text: string): string {
  const phrase = DELAY.exec(text)?.[0] ?? findDeliveryPhrase(text)?.text;
  if (!phrase) return text;
  const start = text.indexOf(phrase);
  return text.slice(0, start).replace(DELIVERY_WORDS, '').trimEnd() + text.slice(start + phrase.length);
}

export function parseDeliveryTime(text: string, localTime: string): DeliveryFields {
  const [, amount, unit] = DELAY.exec(text.toLowerCase())?.filter(Boolean) ?? [];
  if (amount)
    return {
      ...NO_DELIVERY_TIME,
      delayMinutes: (NUMBER_WORDS[amount] ?? Number(amount)) * (unit === 'hour' ? 60 : 1),
    };

  const start = findDeliveryPhrase(text, parseWallClock(localTime))?.start;
  if (!start) return NO_DELIVERY_TIME;
  const time = dayjs(start.date());
  return {
    delayMinutes: null,
    deliveryDate: time.format('YYYY-MM-DD'),
    deliveryTime: start.isCertain('hour') ? time.format('HH:mm') : null,
  };
}

/** The past day or period that `text` names, and the text without it. */
export function parsePastPeriod(
  text: string,
  localTime: string,
): { range: DateRange | undefined; remainingText: string } {
  const today = dayjs(parseWallClock(localTime)).format('YYYY-MM-DD');
  const getDayRange = (localDate: string): DateRange => ({ firstDate: localDate, lastDate: localDate });
  const periods: [RegExp, DateRange][] = [
    [/\blast week\b|पिछले हफ़्ते/i, getWeekRange(getWeekStart(addDays(today, -7)))],
    [/\b(this|my) week\b|इस हफ़्ते/i, getWeekRange(getWeekStart(today))],
    [/\blast month\b/i, getMonthRange(addMonths(getMonth(today), -1))],
    [/\b(this|my) month\b/i, getMonthRange(getMonth(today))],
    [/\bkal\b|(?<=^|\s)कल(?=\s)|நேற்று/i, getDayRange(addDays(today, -1))],
    [/\baaj\b|आज|இன்று/i, getDayRange(today)],
  ];
  const [pattern, range] = periods.find(([candidate]) => candidate.test(text)) ?? [];
  if (pattern) return { range, remainingText: text.replace(pattern, '') };

  const [phrase] = chrono.GB.parse(text, parseWallClock(localTime));
  if (!phrase) return { range: undefined, remainingText: text };
  const date = dayjs(phrase.date());
  const pastDate = date.isAfter(today, 'day')
    ? date.subtract(1, phrase.start.isCertain('weekday') ? 'week' : 'year')
    : date;
  return { range: getDayRange(pastDate.format('YYYY-MM-DD')), remainingText: text.replace(phrase.text, '') };
}
