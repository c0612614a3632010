import { removeDeliveryPhrase } from './dates';
import { NATIVE_LETTER_COMMAND, NATIVE_POST_COMMAND } from './nativeCommands';

type ActionIntent = 'post' | 'poll' | 'message' | 'letter' | 'image';

export interface ActionRequest {
  intent: ActionIntent;
  names: string[];
  /** What follows the command and the names, such as `that I am late` or `about Hampi`. */
  body: string;
}

const POLITE_OPENING =
  /^(?:(?:hey|hi|ok|okay|vibe|now|also|please|pls|kindly|just|quickly|immediately|go ahead(?: and)?|(?:can|could|would|will) you|i(?: would|['’]d) like(?: you)? to|i (?:want|need)(?: you)? to|help me|let['’]s)\b[\s,!]*)+/i;

const MAKE = String.raw`(?:draft|write|make|create|compose|prepare|start|run|set up|put up|post|publish|share|send|schedule|generate)`;
const ARTICLE = String.raw`(?: me)?(?: (?:an?|the|this))?(?: (?:quick|short|new|little|nice|birthday|\d[- ]day))?`;
const HINDI_VERB = String.raw`\s*(?:कर|लिख|बना|डाल|भेज|kar|likh|bana|daal|bhej)\S*(?: (?:दो|दीजिए|do))?`;

/** The first match wins. `rest` holds the names, if any, and the body; `names` holds names that precede the verb. */
const COMMANDS: [ActionIntent, string][] = [
  ['poll', String.raw`^(?:${MAKE}${ARTICLE} )?(?:poll|survey)\b(?: my \w+)?(?<rest>.*)`],
  ['poll', String.raw`^ask (?:my (?:followers|friends)|everyone)\b(?<rest>.* or .*)`],
  ['poll', String.raw`(?:पोल|poll)${HINDI_VERB}(?<rest>.*)`],
  [
    'image',
    String.raw`^(?:${MAKE}|draw|paint|i (?:want|need))${ARTICLE}(?: ai)? (?:image|picture|photo|illustration|painting)\b(?: of)?(?<rest>.*)`,
  ],
  ['image', String.raw`^(?:draw|paint|sketch)(?: me)? (?<rest>.*)`],
  ['image', String.raw`^(?<rest>.*?)(?: की| का| ki)? (?:तस्वीर बना|चित्र बना|tasveer bana|படம் வரை)`],
  ['letter', String.raw`^(?:${MAKE}${ARTICLE} )?letter\b(?: (?:to|for)\b)?(?<rest>.*)`],
  ['letter', String.raw`^schedule${ARTICLE} (?:message|note)(?: (?:to|for)\b)?(?<rest>.*)`],
  ['letter', String.raw`^${MAKE} (?<names>(?:\S+ ){0,2}\S+) an? (?:\w+ )?letter\b(?<rest>.*)`],
  ['letter', String.raw`^(?<names>.+?) (?:को|ko) .*?(?:चिट्ठी|पत्र|ख़त|chitthi|letter)${HINDI_VERB}(?<rest>.*)`],
  ['post', String.raw`^(?:${MAKE}${ARTICLE}|new) (?:post|update|tweet)\b(?: for me)?(?<rest>.*)`],
  [
    'post',
    String.raw`^(?:tell|let) (?:everyone|everybody|(?:all )?my (?:followers|friends|feed)|the world|people)(?: know)?(?<rest>.*)`,
  ],
  [
    'post',
    String.raw`^(?:put|share|post|write|say)(?<rest>.+) (?:as a post|(?:on|to|in|with) my (?:feed|profile|timeline|followers))\W*$`,
  ],
  [
    'post',
    String.raw`^(?:put|share|post|write|say)(?: this| it)?(?: up)? (?:on|to|in|with) (?:my (?:feed|profile|timeline|followers)|everyone)(?<rest>.*)`,
  ],
  [
    'post',
    String.raw`^(?:(?:post|tweet|publish|announce)(?! office| partum|-)|share(?= that| this| it|:))\b(?: this(?=:))?(?<rest>.*)`,
  ],
  [
    'post',
    String.raw`^(?<rest>.+?)[,\s]+(?:please |(?:can|could) you )?(?:${MAKE} a )?(?:post|share) (?:about )?(?:that|this|it)(?: for me| (?:on|to|with) my (?:feed|followers))?\W*$`,
  ],
  ['post', String.raw`(?:पोस्ट|post)${HINDI_VERB}(?<rest>.+)`],
  ['post', String.raw`^(?<rest>.*?)(?:,? (?:यह|ये|yeh|ye|என்று))? ?(?:(?:पोस्ट|post)${HINDI_VERB}|பதிவிடு\S*)$`],
  ['message', String.raw`^${MAKE}${ARTICLE} (?:message|text|note|dm)\b(?: (?:to|for)\b)?(?<rest>.*)`],
  ['message', String.raw`^${MAKE} (?<names>.+?) an? (?:\w+ )?(?:message|text|note|dm)\b(?<rest>.*)`],
  ['message', String.raw`^(?:send|say) (?<rest>.+) to (?<names>[^.!?]+)\W*$`],
  [
    'message',
    String.raw`^(?:message|text|dm|ping|tell|inform|ask|remind|wish|send(?: to)?|(?:write|reply) to|let) (?!(?:me|us|it|i|an?|the|messages)\b)(?<rest>.*)`,
  ],
  ['message', String.raw`^(?=(?:thank|congratulate) (?!you\b|god\b)(?<names>.+?) (?:for|on) )(?<rest>.*)`],
  [
    'message',
    String.raw`^(?<names>.+?) (?:को|ko) (?:(?:संदेश|मैसेज|message|msg)${HINDI_VERB}|(?:बोल|कह|बता|bol|keh|bata)\S*(?: दो| do)?(?= कि| ki))(?<rest>.*)`,
  ],
  ['post', NATIVE_POST_COMMAND],
  ['letter', NATIVE_LETTER_COMMAND],
];

const NON_NAME_WORDS =
  'that|saying|telling|asking|wishing|thanking|to|an?|and|about|for|on|in|at|know|if|whether|i|we|the|it|happy|hi|hello|good|thanks?|see|congrats|congratulations';
const NAME_WORD = String.raw`(?!(?:${NON_NAME_WORDS}|I|We|The|It|Happy|Hi|Hello|Good|Thanks?|See)\b)@?[\p{L}\p{M}\p{N}_]+(?![\p{L}\p{M}\p{N}_])`;
const NAME_SEPARATOR = String.raw`(?:,? (?:and|aur|और|&) |, ?)`;

function createNameListPattern(name: string, ending = ''): RegExp {
  return new RegExp(`^${name}(?:${NAME_SEPARATOR}${name})*${ending}`, 'u');
}

/** Without a word that ends the list, only a capital letter tells a surname from the start of the message. */
const NAME_LISTS = [
  createNameListPattern(`${NAME_WORD}(?: ${NAME_WORD}){0,2}`, String.raw`(?=:|,? (?:that|saying|know)\b)`),
  createNameListPattern(String.raw`(?:my future self|future me|${NAME_WORD}(?: (?=\p{Lu})${NAME_WORD})?)`),
];

function splitNames(nameList: string): string[] {
  return nameList.split(new RegExp(NAME_SEPARATOR)).filter(Boolean);
}

function matchCommand(text: string): ActionRequest | undefined {
  for (const [intent, pattern] of COMMANDS) {
    const groups = new RegExp(pattern, 'is').exec(text)?.groups;
    if (!groups) continue;
    const rest = (groups.rest ?? '').trim();
    if (groups.names || (intent !== 'message' && intent !== 'letter'))
      return { intent, names: splitNames(groups.names ?? ''), body: rest };

    const nameList = NAME_LISTS.map((listPattern) => listPattern.exec(rest)?.[0]).find(Boolean) ?? '';
    return { intent, names: splitNames(nameList), body: rest.slice(nameList.length).trim() };
  }
  return undefined;
}

function parseSingleRequest(message: string): ActionRequest | undefined {
  const command = message.replace(POLITE_OPENING, '');
  // The question mark of "Could you…?" is not part of the draft.
  const text = /\byou\b/i.test(message.slice(0, -command.length)) ? command.replace(/\?$/, '') : command;
  const request = matchCommand(text);
  return request?.intent === 'letter' ? matchCommand(removeDeliveryPhrase(text)) : request;
}

/** `message` may complete a `previousMessage` such as "Draft a post", which said nothing about its content. */
export function parseActionRequest(message: string, previousMessage = ''): ActionRequest | undefined {
  const request = parseSingleRequest(message);
  const previousRequest = parseSingleRequest(previousMessage);
  if (request || !previousRequest || /\p{L}/u.test(previousRequest.body)) return request;

  const separator = /^(to|for|about|that|saying)\b/i.test(message) ? ' ' : ': ';
  return parseSingleRequest(previousMessage.replace(/[.!?]+$/, '') + separator + message);
}
