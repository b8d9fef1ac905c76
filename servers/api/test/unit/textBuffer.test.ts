import { expect, test } from 'vitest';
import { TextBuffer } from '../../src/services/catalogue/hotelIndex/textBuffer';

function storeAndRead(texts) {
  const buffer = new TextBuffer();
  return texts.map(text => buffer.appendText(text)).map(offset => buffer.readText(offset));
}

test('texts are read back across pages', () => {
  const texts = Array.from({ length: 3000 }, (_, index) => '東京 🏨'.repeat(index % 200));
  expect(storeAndRead(texts)).toEqual(texts);
});

test('a text longer than a page is read back with its neighbours', () => {
  const texts = ['before', 'é'.repeat(2 ** 20), 'after'];
  expect(storeAndRead(texts)).toEqual(texts);
});
