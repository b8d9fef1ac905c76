import { InvalidValueError } from './valueErrors';

/** Python puts an item in double quotes only if it has an apostrophe. */
const EXPORTED_ARRAY = /^\{.*\}$|^\[\s*("[^"']*)?'.*\]$/s;
/** NumPy separates quoted items with spaces alone. */
const QUOTED_ITEM = /(?<quote>['"])(?<quoted>(?:\\.|[^\\])*?)\k<quote>(?=\s*(?:,|$)|\s+['"])/;
const BARE_ITEM = /(?<bare>[^\s,'"][^,]*)/;
const ITEM = new RegExp(`(?:${QUOTED_ITEM.source}|${BARE_ITEM.source})[\\s,]*`, 'gsy');
const ESCAPE_SEQUENCE = /\\(x[\da-f]{2}|u[\da-f]{4}|.)/gs;
const ESCAPED_CHARACTERS: Record<string, string> = { n: '\n', r: '\r', t: '\t' };
const PYTHON_NULL = /^(None|nan)$/;

function unescapeText(text: string): string {
  return text.replace(ESCAPE_SEQUENCE, (_, sequence: string) =>
    sequence.length > 1
      ? String.fromCharCode(parseInt(sequence.slice(1), 16))
      : (ESCAPED_CHARACTERS[sequence] ?? sequence),
  );
}

/** As PostgreSQL and Python write arrays: `{wifi,"Roof bar"}` and `['wifi', "Kid's club"]`. */
export function isExportedArray(text: string): boolean {
  return EXPORTED_ARRAY.test(text);
}

export function parseExportedArray(text: string): string[] {
  const content = text.slice(1, -1).trim();
  if (content.replace(ITEM, '') !== '') throw new InvalidValueError('is not a valid array');
  return [...content.matchAll(ITEM)].map(({ groups }) => {
    const { quoted, bare = '' } = groups ?? {};
    return quoted === undefined ? bare.replace(PYTHON_NULL, '') : unescapeText(quoted);
  });
}
