export interface ReplyParts {
  reflection: string;
  /** Empty when the reply has one paragraph. */
  question: string;
}

/** The companion writes a reflection, then its question as the last paragraph. `text` may be a prefix of a stream. */
export function splitReply(text: string): ReplyParts {
  const paragraphs = text.trim().split(/\s*\n\s*/);
  const question = paragraphs.length > 1 ? paragraphs.pop() : undefined;
  return { reflection: paragraphs.join('\n\n'), question: question ?? '' };
}
