// Removes what Node has and Hermes lacks, so that code which depends on it fails here as it would on a phone.
const MISSING_INTL_FEATURES = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];

for (const featureName of MISSING_INTL_FEATURES) Reflect.deleteProperty(Intl, featureName);
Reflect.deleteProperty(globalThis, 'crypto');
