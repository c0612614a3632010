/** What the prompt tells the model to answer when it declines. Model servers send no refusal signal of their own. */
export const REFUSAL_MARKER = 'CANNOT_REPLY';

/** How much of a reply `isRefusal` needs. */
export const REFUSAL_PREFIX_LENGTH = 56;

// Many models ignore the marker and use their trained wording. "I can't help but notice" is not a refusal.
const TRAINED_REFUSAL =
  /^(i['’]?m sorry|i am sorry|i apologi[sz]e|sorry)?[,.]? ?(but )?i( can['’]?t| cannot| won['’]t|['’]m unable to| am unable to) (assist|help (you )?with|comply|create|provide|engage|fulfil|continue)/i;

export function isRefusal(replyText: string): boolean {
  return replyText.startsWith(REFUSAL_MARKER) || TRAINED_REFUSAL.test(replyText);
}
