import { containsCrisisWording } from '@saanjh/contracts/crisis/crisisWording';
import type { Unsubscribe } from '../platform/device';
import { createMarkdownParser } from './markdown/markdownParser';

const STEP_INTERVAL_MS = 50;
const SAMPLES = ['# a', 'a\nb', '- a\n- b', '**a** *b* [1]'];

/**
 * The first calls of `textFunctions` compile large regular expressions. Making those calls early, one in each task,
 * keeps that work out of the tap on Send and out of an answer's first render.
 */
function scheduleWarmUp(textFunctions: ((text: string) => unknown)[]): Unsubscribe {
  const timers = textFunctions
    .flatMap((processText) => SAMPLES.map((sample) => () => processText(sample)))
    .map((runStep, index) => setTimeout(runStep, (index + 1) * STEP_INTERVAL_MS));
  return () => timers.forEach(clearTimeout);
}

export function warmUpCheckIn(): Unsubscribe {
  return scheduleWarmUp([containsCrisisWording]);
}

export function warmUpVibe(): Unsubscribe {
  return scheduleWarmUp([
    containsCrisisWording,
    (text) => createMarkdownParser()(text, false),
    (text) => createMarkdownParser()(text, true),
  ]);
}
