// Removes what Node has and Hermes lacks, so that a use by the app or by a dependency fails as it does on a phone.
const MISSING_MEMBERS = [
  [globalThis, ['FinalizationRegistry', 'WebAssembly', 'SharedArrayBuffer', 'Atomics', 'Iterator', 'crypto']],
  [Intl, ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object.getPrototypeOf(Int8Array.prototype), ['toReversed', 'toSorted', 'with']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
];

for (const [owner, names] of MISSING_MEMBERS) {
  for (const name of names) delete owner[name];
}
