// Node has built-ins that Hermes lacks on at least one platform. Removing them makes a use fail here
// as it would on a phone.
const iteratorPrototype = Object.getPrototypeOf(Object.getPrototypeOf([].values()));

const MISSING_PROPERTIES: [owner: object, names: string[]][] = [
  [globalThis, ['Iterator', 'FinalizationRegistry', 'crypto']],
  [Array, ['fromAsync']],
  [Array.prototype, ['toSorted']],
  [Object, ['groupBy']],
  [Map, ['groupBy']],
  [Promise, ['try', 'withResolvers']],
  [String.prototype, ['isWellFormed', 'toWellFormed']],
  [Set.prototype, ['union', 'intersection', 'difference', 'symmetricDifference']],
  [Set.prototype, ['isSubsetOf', 'isSupersetOf', 'isDisjointFrom']],
  [iteratorPrototype, Object.getOwnPropertyNames(iteratorPrototype)],
  [Intl, ['DisplayNames', 'DurationFormat', 'ListFormat', 'Locale', 'PluralRules']],
  [Intl, ['RelativeTimeFormat', 'Segmenter', 'supportedValuesOf']],
  [Intl.DateTimeFormat.prototype, ['formatRange', 'formatRangeToParts']],
  [Intl.NumberFormat.prototype, ['formatRange', 'formatRangeToParts', 'formatToParts']],
];

for (const [owner, names] of MISSING_PROPERTIES) {
  for (const name of names) Reflect.deleteProperty(owner, name);
}

// On iOS, Hermes ignores `notation` without an error.
Intl.NumberFormat = new Proxy(Intl.NumberFormat, {
  construct(NumberFormat, [locales, options]) {
    if (options?.notation === 'compact') throw new Error('Hermes lacks compact notation on iOS.');
    return new NumberFormat(locales, options);
  },
});

// Libraries detect Hermes by this global. Without it, Sentry replaces Promise with a polyfill.
Object.assign(globalThis, {
  HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker: () => {} },
});
