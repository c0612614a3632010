import { decryptEnvelope, encryptEnvelope } from '../encryption/envelope';

// A NOTIFY payload must be shorter than 8,000 bytes.
const MAX_FRAGMENT_LENGTH = 7900;
const TERMINATOR = '.';
const ASSOCIATED_DATA = 'event-bus';

/** Encrypts `value`, so that database statement logs hold no member text, and splits it into NOTIFY payloads. */
export function encodeFragments(key: Buffer, value: unknown): string[] {
  const envelope = encryptEnvelope(key, ASSOCIATED_DATA, Buffer.from(JSON.stringify(value)));
  const text = envelope.toString('base64') + TERMINATOR;
  const fragments: string[] = [];
  for (let offset = 0; offset < text.length; offset += MAX_FRAGMENT_LENGTH) {
    fragments.push(text.slice(offset, offset + MAX_FRAGMENT_LENGTH));
  }
  return fragments;
}

/**
 * Returns a function that takes fragments in order and calls `onValue` after the last one of each value.
 * PostgreSQL delivers the notifications of one transaction contiguously, so values never interleave.
 */
export function createFragmentDecoder<Value>(
  key: Buffer,
  onValue: (value: Value) => void,
): (fragment: string) => void {
  let bufferedText = '';
  return (fragment) => {
    bufferedText += fragment;
    if (!fragment.endsWith(TERMINATOR)) return;
    const envelope = Buffer.from(bufferedText.slice(0, -TERMINATOR.length), 'base64');
    bufferedText = '';
    onValue(JSON.parse(decryptEnvelope(key, ASSOCIATED_DATA, envelope).toString()));
  };
}
