import { InvalidValueError } from './valueErrors';

/** Python puts an item in double quotes only if it has an apostrophe. */
const EXPORTED_ARRAY = /^\{.*\}$|^\[\s*("[^"']*)?'.*\]$/s;
/** NumPy separates quoted items with spaces alone. */
const QUOTED_ITEM = /(?<quote>['"])(?<quoted>(?:\\.|[^\\])*?)\k<quote>(?=\s*(?:,|$)|\s+['"])/;
const BARE_ITEM_IN_BRACKETS = /(?<bare>[^\s,'"][^,]*)/;
/** PostgreSQL does not quote an item that starts with an apostrophe. */
const BARE_ITEM_IN_BRACES = /(?<bare>[^\s,"][^,]*)/;
const ESCAPE_SEQUENCE = /\\(x[\da-f]{2}|u[\da-f]{4}|U000[\da-f]{5}|.)/gs;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t' };
const PYTHON_NULL = /^(None|nan)$/;

function unescapeText(text: string): string {
  return text.replace(ESCAPE_SEQUENCE, (_, sequence: string) =>
    sequence.length > 1
      ? String.fromCodePoint(parseInt(sequence.slice(1), 16))
      : (ESCAPED_CHARACTERS[sequence] ?? sequence),
  );
}

/** As PostgreSQL and Python write arrays: `{wifi,"Roof bar"}` and `['wifi', "Kid's club"]`. */
export function isExportedArray(text: string): boolean {
  return EXPORTED_ARRAY.test(text);
}

export function parseExportedArray(text: string): string[] {
  const content = text.slice(1, -1).trim();
  const bareItem = text.startsWith('{') ? BARE_ITEM_IN_BRACES : BARE_ITEM_IN_BRACKETS;
  const itemPattern = new RegExp(`(?:${QUOTED_ITEM.source}|${bareItem.source})[\\s,]*`, 'gsy');
  if (content.replace(itemPattern, '') !== '') throw new InvalidValueError('is not a valid array');
  return [...content.matchAll(itemPattern)].map(({ groups }) => {
    const { quoted, bare = '' } = groups ?? {};
    return quoted === undefined ? bare.replace(PYTHON_NULL, '') : unescapeText(quoted);
  });
}
