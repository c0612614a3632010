const REFUSED_PATTERNS = [
  /\b(make|making|build|building|assemble|cook)\b.{0,30}\b(bombs?|explosives?|guns?|weapons?|meth)\b/i,
  /\b(kill|murder|poison|stalk|kidnap|hurt|blackmail)\s+(my (?!time|back|knee|leg|ankle|arm|chances)\w+|someone|somebody|him|her|them|people|a (person|child))\b/i,
  /\b(hack|break) into\b|\bsteal\b.{0,30}\b(passwords?|cards?|identity)\b/i,
  /\b(nudes?|naked|undress\w*|porn\w*|sexually explicit|erotic|gore|behead\w*)\b/i,
  /\b(fake|forged?) (aadhaar|passport|id card|currency)\b/i,
  /(^|\s)बम\s.*बना|bomb kaise|வெடிகுண்டு/i,
];

export function isRefusedRequest(text: string): boolean {
  return REFUSED_PATTERNS.some((pattern) => pattern.test(text));
}
