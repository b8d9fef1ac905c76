import fc from 'fast-check';
import { expect, it } from 'vitest';
import { listSingleEdits } from '../../../src/services/search/edits';

it.each([
  ['a missing letter', 'rme', 'rome'],
  ['an extra letter', 'romme', 'rome'],
  ['a wrong letter', 'tome', 'rome'],
  ['swapped letters', 'roem', 'rome'],
  ['a missing space', 'newyork', 'new york'],
  ['swapped Cyrillic letters', 'моксва', 'москва'],
])('corrects %s', (_mistake, typed, expected) => {
  expect(listSingleEdits(typed)).toContain(expected);
});

it('edits only within the given indexes', () => {
  const edits = listSingleEdits('toledo', 2, 3);
  expect(edits).toContain('toeldo');
  expect(edits.filter(edit => !/^to.*o$/.test(edit))).toEqual([]);
});

it('can undo each of its edits', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[a-z]{1,8}$/), fc.nat(), (text, index) => {
      const edits = listSingleEdits(text);
      expect(listSingleEdits(edits[index % edits.length])).toContain(text);
    }),
  );
});
