const LATIN_ALPHABET = 'abcdefghijklmnopqrstuvwxyz ';

/**
 * Lists every text that one deletion, transposition, substitution or insertion makes of `text`, at
 * an index from `firstIndex` through `lastIndex`.
 */
export function listSingleEdits(text: string, firstIndex = 0, lastIndex = text.length): string[] {
  const alphabet = new Set(LATIN_ALPHABET + text);
  const edits = new Set<string>();
  for (let index = firstIndex; index <= lastIndex; index++) {
    const [head, tail] = [text.slice(0, index), text.slice(index)];
    edits.add(head + tail.slice(1));
    edits.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const character of alphabet) {
      edits.add(head + character + tail.slice(1));
      edits.add(head + character + tail);
    }
  }
  edits.delete(text);
  return [...edits];
}
