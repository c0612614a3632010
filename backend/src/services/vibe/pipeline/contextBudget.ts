import type { Context } from '../../../context';
import { estimateTokenCount } from '../../../integrations/model/tokenBudget';

/** The most that each part of a request may take of the model's context. History gets what remains. */
const CONTEXT_SHARES = { output: 0.22, message: 0.17, sources: 0.32, memories: 0.04 };
// Chat templates add a few tokens to every message.
const TEMPLATE_TOKEN_COUNT = 64;
const MAX_PART_TOKEN_COUNT = 8192;

export function getTokenBudget(context: Context, part: keyof typeof CONTEXT_SHARES): number {
  const tokenCount = Math.floor(context.integrations.chatModel.contextTokenCount * CONTEXT_SHARES[part]);
  return Math.min(tokenCount, MAX_PART_TOKEN_COUNT);
}

/** The context tokens that remain after the output budget and `requestParts`. */
export function getRemainingTokenCount(context: Context, ...requestParts: unknown[]): number {
  const usedTokenCount = getTokenBudget(context, 'output') + estimateTokenCount(JSON.stringify(requestParts));
  return context.integrations.chatModel.contextTokenCount - usedTokenCount - TEMPLATE_TOKEN_COUNT;
}
